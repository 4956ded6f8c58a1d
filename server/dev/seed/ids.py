from uuid import NAMESPACE_OID, UUID, uuid5


def derive_id(text: str) -> UUID:
    """Return the id of the seeded row whose name, title or body is `text`. It never varies."""
    return uuid5(NAMESPACE_OID, text)
