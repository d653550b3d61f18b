import pkgutil
from importlib import import_module

from sqlalchemy import MetaData

from hereabouts.models.base import Base


def load_metadata() -> MetaData:
    """Imports every model module, which registers its tables."""
    for module in pkgutil.iter_modules(__path__, prefix=f"{__name__}."):
        import_module(module.name)
    return Base.metadata
