"""The server of `core.sandbox`: forks a resource-limited process per socket received on stdin.

A process per upload isolates each upload's crash, memory and heap contents. Forking takes
milliseconds, where importing a parser takes hundreds. `multiprocessing` would import the worker's
`__main__`, and with it the whole app, in every child.
"""

import os
import resource
import signal
import socket
import sys
from collections.abc import Callable


def limit_process(*, timeout_s: float, max_data_bytes: int) -> None:
    # The default action of SIGALRM terminates the process, also inside a C library.
    signal.setitimer(signal.ITIMER_REAL, timeout_s)
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # Only Linux applies RLIMIT_DATA to `mmap`.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (max_data_bytes, max_data_bytes))


def serve_forks(handle_request: Callable[[bytes], bytes], *, max_data_bytes: int) -> None:
    """Takes the timeout from the command line. Returns when the worker closes its end of stdin."""
    timeout_s = float(sys.argv[1])
    # The kernel reaps the children.
    signal.signal(signal.SIGCHLD, signal.SIG_IGN)
    # `npm run dev` sends SIGINT to every descendant, and the worker may still be draining.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    control = socket.socket(fileno=sys.stdin.fileno())
    while descriptors := socket.recv_fds(control, 1, 1)[1]:
        with socket.socket(fileno=descriptors[0]) as channel:
            if os.fork() == 0:
                try:
                    control.close()
                    limit_process(timeout_s=timeout_s, max_data_bytes=max_data_bytes)
                    with channel.makefile("rb") as stream:
                        request = stream.read()
                    channel.sendall(handle_request(request))
                finally:
                    os._exit(0)
