"""Imports every domain's `models` module, so that `metadata` describes the whole schema."""

from importlib import import_module
from pathlib import Path

from klimis.database.base import Base

for models_path in sorted(Path(__file__).parents[1].glob("*/models.py")):
    import_module(f"klimis.{models_path.parent.name}.models")

metadata = Base.metadata
