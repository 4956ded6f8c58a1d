import pytest


@pytest.fixture
def update_settings(settings, monkeypatch):
    def set_setting_values(**values):
        for name, value in values.items():
            monkeypatch.setattr(settings, name, value)

    return set_setting_values
