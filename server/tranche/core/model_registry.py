import importlib
import pkgutil

import tranche


def import_models() -> None:
    """Register every table, for a process that does not import the routers."""
    for package in pkgutil.iter_modules(tranche.__path__, "tranche."):
        if package.ispkg and package.name != "tranche.migrations":
            package_path = importlib.import_module(package.name).__path__
            for module in pkgutil.walk_packages(package_path, f"{package.name}."):
                importlib.import_module(module.name)
