"""Formatted texts, and the organizers' translations of them."""

from convoca.announcements.schemas import AnnouncementTranslationRequest
from convoca.events.schemas import EventTranslationRequest
from convoca.models.users import Language
from convoca.polls.text_schemas import OptionTranslationRequest, PollTranslationRequest

HEAT_GUIDE = """\
The landlord must keep your apartment at **68°F** during the day.

# If it is colder
1. Photograph a thermometer.
2. Call [311](tel:311) and keep the complaint number.
3. Tell the Repairs team.

# We can lend you
- A safe heater
- Blankets"""
HEAT_GUIDE_TRANSLATIONS = {
    Language.ES: AnnouncementTranslationRequest(
        title="¿Sin calefacción? Qué hacer",
        body="""\
El propietario debe mantener su apartamento a **20 °C** durante el día.

# Si hace más frío
1. Tome una foto de un termómetro.
2. Llame al [311](tel:311) y guarde el número de queja.
3. Avise al equipo de reparaciones.

# Podemos prestarle
- Un calefactor seguro
- Mantas""",
    ),
    Language.AR: AnnouncementTranslationRequest(
        title="ماذا تفعل إذا انقطعت التدفئة؟",
        body="""\
على المالك أن يُبقي حرارة شقتك عند **20 درجة مئوية** خلال النهار.

# إذا كانت أبرد من ذلك
1. صوّر مقياس الحرارة.
2. اتصل بالرقم [311](tel:311) واحتفظ برقم الشكوى.
3. أبلغ فريق الإصلاحات.

# يمكننا أن نعيرك
- مدفأة آمنة
- بطانيات""",
    ),
}

HEARING_DESCRIPTION = """\
Each tenant may speak for **two minutes**. Bring:
- Your lease
- Your heat log

تتوفر ترجمة فورية إلى العربية."""
HEARING_TRANSLATIONS: dict[Language, EventTranslationRequest | None] = {
    Language.ES: EventTranslationRequest(
        title="Audiencia municipal de vivienda",
        location="Ayuntamiento, sala 210",
        description="Cada inquilino puede hablar **dos minutos**. Traiga:\n- Su contrato\n"
        "- Su registro de temperaturas",
    ),
    Language.RU: EventTranslationRequest(
        title="Городские слушания по жилью",
        location="Мэрия, зал 210",
        description="У каждого жильца будет **две минуты**. Возьмите с собой:\n- Договор аренды\n"
        "- Записи о температуре",
    ),
}


def build_poll_translation(question: str, description: str, *labels: str) -> PollTranslationRequest:
    options = [OptionTranslationRequest(label=label) for label in labels]
    return PollTranslationRequest(question=question, description=description, options=options)


WORKSHOP_TRANSLATIONS = {
    Language.ES: build_poll_translation(
        "¿Qué taller organizamos primero?",
        "Será **gratuito** y con intérpretes.",
        "Leer el contrato",
        "Exigir reparaciones",
        "Subidas de alquiler",
    ),
    Language.AR: build_poll_translation(
        "أي ورشة ننظّم أولًا؟",
        "ستكون **مجانية** مع ترجمة فورية.",
        "قراءة عقد الإيجار",
        "المطالبة بالإصلاحات",
        "زيادات الإيجار",
    ),
}
