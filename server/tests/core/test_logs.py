import logging

import pytest

from convoca.core.logs import RedactingFormatter


def test_logged_exception_has_its_type_and_stack_but_not_its_message():
    email = "member@example.org"
    with pytest.raises(ValueError, match=email) as raised:
        int(email)
    record = logging.makeLogRecord({"exc_info": (raised.type, raised.value, raised.tb)})

    output = RedactingFormatter().format(record)

    assert "ValueError" in output
    assert "int(email)" in output
    assert email not in output
