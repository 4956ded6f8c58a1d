from fastapi import Response


def build_download_response(content: str | bytes, *, file_name: str, media_type: str) -> Response:
    """Return `content` as an attachment. `file_name` must be a constant, never user text."""
    return Response(
        content,
        media_type=media_type,
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )
