"""The entry point of the decoder's sandbox."""

from PIL import Image

from hereabouts.core.fork_server import serve_forks
from hereabouts.features.photos.processing import process_photo
from hereabouts.features.photos.results import RESULT_ADAPTER

# The writable memory. With the shared libraries' code, a process stays under 400 MB.
MAX_DATA_BYTES = 370_000_000


def handle_request(content: bytes) -> bytes:
    return RESULT_ADAPTER.dump_json(process_photo(content))


if __name__ == "__main__":
    Image.init()
    serve_forks(handle_request, max_data_bytes=MAX_DATA_BYTES)
