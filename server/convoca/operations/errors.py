class CommandError(Exception):
    """A command cannot continue. The message tells the operator what to change."""
