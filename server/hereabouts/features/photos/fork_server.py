"""The decoder's fork server: each socket received on stdin gets a new process that decodes from it.

A process per photo keeps one upload's crash, memory and heap contents from the next. Forking takes
milliseconds, where importing Pillow takes hundreds. `multiprocessing` would import the worker's
`__main__`, and with it the whole app, in every child.
"""

import os
import resource
import signal
import socket
import sys

from PIL import Image

from hereabouts.features.photos.processing import process_photo
from hereabouts.features.photos.results import RESULT_ADAPTER

# The writable memory. With the shared libraries' code, a process stays under 400 MB.
MAX_DATA_BYTES = 370_000_000


def decode_from_socket(channel: socket.socket, *, timeout_s: float) -> None:
    # The default action of SIGALRM terminates the process, also inside a C library.
    signal.setitimer(signal.ITIMER_REAL, timeout_s)
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # Only Linux applies RLIMIT_DATA to `mmap`.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_DATA_BYTES, MAX_DATA_BYTES))
    with channel.makefile("rb") as stream:
        content = stream.read()
    channel.sendall(RESULT_ADAPTER.dump_json(process_photo(content)))


def serve_forks(*, timeout_s: float) -> None:
    """Returns when the worker closes its end of stdin."""
    Image.init()
    # The kernel reaps the children.
    signal.signal(signal.SIGCHLD, signal.SIG_IGN)
    control = socket.socket(fileno=sys.stdin.fileno())
    while descriptors := socket.recv_fds(control, 1, 1)[1]:
        with socket.socket(fileno=descriptors[0]) as channel:
            if os.fork() == 0:
                try:
                    control.close()
                    decode_from_socket(channel, timeout_s=timeout_s)
                finally:
                    os._exit(0)


if __name__ == "__main__":
    serve_forks(timeout_s=float(sys.argv[1]))
