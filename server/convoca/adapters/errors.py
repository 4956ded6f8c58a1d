class DeliveryError(Exception):
    """An e-mail or a push failed. The message names the cause, never the address or the token."""
