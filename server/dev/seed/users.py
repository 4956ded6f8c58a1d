from sqlalchemy.ext.asyncio import AsyncSession

from convoca.models.users import Language, User
from dev.seed.clock import backdate_clock
from dev.seed.ids import derive_id

DANA = "Dana Reyes"
LUC = "Luc Martin"
MARIA = "María Ortiz"
TOM = "Tom Becker"
AMAL = "Amal Khoury"
IRINA = "Irina Volkova"
VICTOR = "Victor Hale"
GRACE = "Grace Okafor"
LAYLA = "ليلى حدّاد"
YUSUF = "يوسف منصور"

TEST_LOGINS = {
    DANA: "dana@example.org",
    LUC: "luc@example.org",
    MARIA: "maria@example.org",
    TOM: "tom@example.org",
}

BUILDING_A_RESIDENTS = [
    MARIA,
    TOM,
    AMAL,
    GRACE,
    LAYLA,
    "Aiko Tanaka",
    "Andrés Molina",
    "Ben Carter",
    "Camille Lefèvre",
    "Chloé Dubois",
    "Darnell Brooks",
    "Elena Popescu",
    "Farid Rahimi",
    "Hannah Weiss",
    "Joaquín Núñez",
    "Kwame Mensah",
    "Mei Lin",
    "Noah Feldman",
    "Priya Nair",
    "Rosa Delgado",
    "Sean O'Connor",
    "Анна Соколова",
    "Пётр Орлов",
    "أحمد السيد",
    "فاطمة الزهراء",
]
BUILDING_B_RESIDENTS = [
    LUC,
    IRINA,
    VICTOR,
    YUSUF,
    "Aminata Diallo",
    "Beatriz Souza",
    "Carlos Peña",
    "Diego Ibáñez",
    "Émile Girard",
    "Esther Kim",
    "Jamal Wright",
    "Linh Tran",
    "Marek Nowak",
    "Nadia Benali",
    "Olivia Grant",
    "Ravi Patel",
    "Zoë Anderson",
    "Дмитрий Кузнецов",
    "Ольга Миронова",
    "Юлия Белова",
    "سارة عبد الله",
    "عمر الخطيب",
]
PARENTS = [
    MARIA,
    GRACE,
    "Priya Nair",
    "Alice Moreau",
    "Daniel Cho",
    "Fiona Walsh",
    "Gabriel Santos",
    "Helen Park",
    "Isabel Ruiz",
    "Marcus Bell",
    "Sofia Rossi",
    "Наталья Ершова",
    "هدى ناصر",
]
APPLICANTS = ["Julia Novak", "Karim Saleh"]
# Everyone else uses the app in English.
LANGUAGES_BY_NAME = {
    **dict.fromkeys(
        ["Andrés Molina", "Carlos Peña", "Diego Ibáñez", "Joaquín Núñez", "Rosa Delgado"],
        Language.ES,
    ),
    **dict.fromkeys([LAYLA, YUSUF, "أحمد السيد", "فاطمة الزهراء", "عمر الخطيب"], Language.AR),
    **dict.fromkeys(["Анна Соколова", "Пётр Орлов", "Ольга Миронова", "Юлия Белова"], Language.RU),
}


async def seed_users(session: AsyncSession) -> None:
    names = sorted({DANA, *BUILDING_A_RESIDENTS, *BUILDING_B_RESIDENTS, *PARENTS, *APPLICANTS})
    with backdate_clock(days=400):
        for index, name in enumerate(names):
            email = TEST_LOGINS.get(name, f"neighbor{index}@example.org")
            locale = LANGUAGES_BY_NAME.get(name, Language.EN)
            session.add(User(id=derive_id(name), email=email, display_name=name, locale=locale))
        await session.flush()
