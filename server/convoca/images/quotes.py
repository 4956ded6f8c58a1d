"""Reports and acknowledged versions quote images, so that an edit cannot hide what was seen."""

from sqlalchemy import exists, func

from convoca.models.announcements import AnnouncementVersion
from convoca.models.images import Image
from convoca.models.moderation import Report

IMAGE_REFERENCE = func.jsonb_build_array(func.jsonb_build_object("id", Image.id))
IS_QUOTED_BY_VERSION = exists().where(
    AnnouncementVersion.announcement_id == Image.announcement_id,
    AnnouncementVersion.images.contains(IMAGE_REFERENCE),
)
IS_QUOTED_BY_REPORT = exists().where(
    Report.target_id == func.coalesce(Image.post_id, Image.announcement_id),
    Report.reported_images.contains(IMAGE_REFERENCE),
)
