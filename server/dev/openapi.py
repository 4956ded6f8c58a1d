"""Prints the OpenAPI document of the production routes."""

import json
from pathlib import Path
from tempfile import TemporaryDirectory

from convoca.application import create_app
from dev.database import build_database_url
from dev.fakes import create_fake_adapters
from dev.settings import build_dev_settings

if __name__ == "__main__":
    with TemporaryDirectory() as directory:
        adapters = create_fake_adapters(Path(directory))
        app = create_app(build_dev_settings(build_database_url()), adapters)
    print(json.dumps(app.openapi(), indent=2))
