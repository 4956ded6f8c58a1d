"""Prints the OpenAPI document of the production routes."""

import json
from pathlib import Path
from tempfile import gettempdir

from convoca.adapters.container import Adapters
from convoca.adapters.file_storage import DiskFileStorage
from convoca.application import create_app
from dev.database import build_database_url
from dev.fakes import FakeEmailSender, FakePushSender
from dev.settings import build_dev_settings

if __name__ == "__main__":
    adapters = Adapters(FakeEmailSender(), FakePushSender(), DiskFileStorage(Path(gettempdir())))
    app = create_app(build_dev_settings(build_database_url()), adapters)
    print(json.dumps(app.openapi(), indent=2))
