"""Every worker runs both dispatchers, so that a slow relay delays no push, and vice versa."""

from convoca.auth.sign_in_email import SIGN_IN_CODE_HANDLER
from convoca.delivery.dispatcher import Dispatcher
from convoca.delivery.handlers import DeliveryContext
from convoca.notifications.email_alerts import EMAIL_ALERT_HANDLER
from convoca.notifications.push import PUSH_HANDLER
from convoca.roster.invitations import INVITATION_HANDLER

# High enough that the slow pushes of a large publication leave slots for the others.
MAX_CONCURRENT_PUSHES = 200
# In order of priority.
EMAIL_HANDLERS = [SIGN_IN_CODE_HANDLER, EMAIL_ALERT_HANDLER, INVITATION_HANDLER]


def create_email_dispatcher(context: DeliveryContext) -> Dispatcher:
    return Dispatcher(context, EMAIL_HANDLERS, context.settings.smtp_max_connections)


def create_push_dispatcher(context: DeliveryContext) -> Dispatcher:
    return Dispatcher(context, [PUSH_HANDLER], MAX_CONCURRENT_PUSHES)
