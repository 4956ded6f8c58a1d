"""An archived sub-community is read-only: `require_membership` refuses a writing request there."""

from fastapi import Request

# Every other route that is not a GET counts as writing, so a new one is refused by default.
ROUTES_ALLOWED_IN_ARCHIVE = {
    # The member's own reading state and settings.
    "PUT /announcements/{announcement_id}/seen",
    "PUT /files/seen",
    "PUT /threads/{thread_id}/read-marker",
    "PUT /threads/{thread_id}/subscription",
    "PUT /communities/{community_id}/notification-preferences/{category}",
    "POST /communities/{community_id}/calendar-feed",
    "DELETE /communities/{community_id}/calendar-feed",
    "DELETE /communities/{community_id}/checklist",
    # The archive's name, and who can read it.
    "PATCH /communities/{community_id}",
    "DELETE /communities/{community_id}",
    "PUT /communities/{community_id}/archive",
    "DELETE /communities/{community_id}/archive",
    "POST /communities/{community_id}/join",
    "PUT /communities/{community_id}/members/{user_id}",
    "PATCH /communities/{community_id}/members/{user_id}",
    "DELETE /communities/{community_id}/members/{user_id}",
    # Moderation, because the content stays visible.
    "POST /polls/{poll_id}/comment-targets",
    "POST /reports",
    "POST /moderation-actions",
    "POST /moderation-actions/{action_id}/reverse",
    "POST /moderation-actions/{action_id}/appeal",
    "PATCH /moderation-actions/{action_id}/appeal",
}


def is_writing_request(request: Request) -> bool:
    route = f"{request.method} {request.scope['route'].path}"
    return request.method != "GET" and route not in ROUTES_ALLOWED_IN_ARCHIVE
