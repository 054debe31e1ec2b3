"""The files under MEDIA_DIRECTORY: `<owner id>/<image key>.jpg`."""

import os
import shutil
from contextlib import suppress
from pathlib import Path
from uuid import UUID

from cartlight.config import get_settings


def get_owner_directory(owner_id: UUID) -> Path:
    return get_settings().media_directory / str(owner_id)


def get_image_path(owner_id: UUID, image_key: UUID) -> Path:
    return get_owner_directory(owner_id) / f"{image_key}.jpg"


def write_file_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def delete_owner_directory(owner_id: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(get_owner_directory(owner_id))
