from contextlib import contextmanager


def list_photo_files(context):
    return list(context.settings.photo_directory.rglob("*.*"))


@contextmanager
def unmount_photo_directory(context):
    """Leaves an empty mount point during the block. Nothing may be written to it."""
    directory = context.settings.photo_directory
    volume = directory.rename(directory.with_name("volume"))
    directory.mkdir()
    yield
    directory.rmdir()
    volume.rename(directory)
