from collections.abc import Generator, Iterable
from io import RawIOBase
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile


class ChunkBuffer(RawIOBase):
    """Not seekable, so `ZipFile` writes each size after its data instead of going back for it."""

    def __init__(self) -> None:
        self._content = bytearray()

    def write(self, data: Any) -> int:  # noqa: ANN401
        self._content += data
        return len(data)

    def take_content(self) -> bytes:
        content = bytes(self._content)
        self._content.clear()
        return content


def generate_zip(
    files: Iterable[tuple[str, Iterable[str | bytes]]],
) -> Generator[bytes, None, None]:
    """Yield an archive of `files`, each a name and its chunks, as the chunks arrive."""
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        for file_name, chunks in files:
            # The size is not known in advance, and can pass 2 GB.
            with archive.open(file_name, "w", force_zip64=True) as file:
                for chunk in chunks:
                    file.write(chunk.encode() if isinstance(chunk, str) else chunk)
                    yield buffer.take_content()
    yield buffer.take_content()
