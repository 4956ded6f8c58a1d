import re

import pytest

from tests.polls.support import KINDS

SPANISH = {"question": "¿Huelga?"}
ARABIC = {"question": "إضراب؟"}


async def get_ballot_html(poll, account=None, **options):
    response = await poll.send_request("GET", "/blank-ballot", account, **options)
    assert response.status_code == 200, response.text
    return response.text


def list_texts(html, tag):
    """Return the texts of each `tag` element, one per language."""
    elements = re.findall(rf"<{tag}\b.*?</{tag}>", html, re.DOTALL)
    return [re.findall("<bdi [^>]+>(.*?)</bdi>", element) for element in elements]


@pytest.mark.parametrize("kind", KINDS)
async def test_question_is_escaped_in_every_language(create_poll, kind):
    translations = {"es": {"question": "<b>Techo"}}
    poll = await create_poll(kind, paperBallots=True, question="<b>Roof", translations=translations)

    assert list_texts(await get_ballot_html(poll), "h1") == [["&lt;b&gt;Roof", "&lt;b&gt;Techo"]]


async def test_ballot_is_identical_for_every_teller(factory, community, create_poll):
    moderator = await factory.create_member(community, role="moderator")
    poll = await create_poll("date", paperBallots=True, translations={"ar": ARABIC})

    html = await get_ballot_html(
        poll,
        moderator,
        params={"language": "ar", "timeZone": "Asia/Tokyo"},
        headers={"Accept-Language": "ar"},
    )

    assert html == await get_ballot_html(poll)


async def test_ballot_omits_the_print_time(create_poll):
    poll = await create_poll(paperBallots=True)

    assert "<footer" not in await get_ballot_html(poll)


async def test_untranslated_ballot_is_in_the_community_language(factory, create_poll):
    community = await factory.create_community(language="fr")
    poll = await create_poll("yes_no", community=community, paperBallots=True)

    html = await get_ballot_html(poll, params={"language": "en"})

    assert list_texts(html, "tr") == [["Oui"], ["Non"]]


async def test_fixed_wording_is_in_the_community_and_translation_languages(create_poll):
    poll = await create_poll("yes_no", paperBallots=True, translations={"es": SPANISH})

    html = await get_ballot_html(poll)

    assert list_texts(html, "h2") == [["Mark one box", "Marca una casilla"]]
    assert list_texts(html, "tr") == [["Yes", "Sí"], ["No"]]
    assert "Tellers can see whether you voted, never how." in html
    assert "No escribas tu nombre en esta papeleta." in html


async def test_option_has_only_its_distinct_labels(create_poll):
    options = [{"label": "Ana"}, {"label": ""}, {"label": "Nadie"}]
    poll = await create_poll(
        paperBallots=True,
        labels=("Ana", "Ruth", "Nobody"),
        translations={"es": SPANISH | {"options": options}},
    )

    html = await get_ballot_html(poll)

    assert list_texts(html, "tr") == [["Ana"], ["Ruth"], ["Nobody", "Nadie"]]


async def test_translated_option_has_one_box(create_poll):
    translations = {"es": SPANISH | {"options": [{"label": "Techo"}, {"label": "Caldera"}]}}
    poll = await create_poll(
        paperBallots=True, labels=("Roof", "Boiler"), translations=translations
    )

    assert (await get_ballot_html(poll)).count('class="checkbox') == 2


async def test_outdated_translation_is_omitted(create_poll):
    poll = await create_poll("yes_no", paperBallots=True, translations={"es": SPANISH})
    await poll.send_edit(question="Rent strike?", translations=None)

    assert 'lang="es"' not in await get_ballot_html(poll)


async def test_texts_have_their_language_and_direction(create_poll):
    poll = await create_poll(
        "yes_no", paperBallots=True, question="Strike?", translations={"ar": ARABIC}
    )

    html = await get_ballot_html(poll)

    assert '<bdi lang="en" dir="auto">Strike?</bdi><bdi lang="ar" dir="rtl">إضراب؟</bdi>' in html
    assert '<bdi lang="en" dir="ltr">Yes</bdi><bdi lang="ar" dir="rtl">نعم</bdi>' in html


async def test_original_language_is_unknown_if_the_community_language_is_a_translation(create_poll):
    poll = await create_poll(
        paperBallots=True, question="¿Huelga?", translations={"en": {"question": "Strike?"}}
    )

    assert '<bdi lang="" dir="auto">¿Huelga?</bdi>' in await get_ballot_html(poll)


async def test_numbers_are_formatted_per_language(create_poll):
    poll = await create_poll(
        "numeric_estimate", paperBallots=True, config={"min": 1.5}, translations={"es": SPANISH}
    )

    assert ["At least 1.5", "Como mínimo 1,5"] in list_texts(await get_ballot_html(poll), "p")


async def test_dates_are_formatted_per_language(create_poll):
    poll = await create_poll("date", paperBallots=True, translations={"es": SPANISH})

    labels = list_texts(await get_ballot_html(poll), "strong")

    assert labels[0] == ["March 10, 2030", "10 de marzo de 2030"]


async def test_slot_is_in_the_time_zone_of_the_poll(create_poll):
    poll = await create_poll("date", paperBallots=True, timeZone="Europe/Paris")

    assert "8:00\N{NARROW NO-BREAK SPACE}PM</bdi>" in await get_ballot_html(poll)


async def test_slot_is_marked_as_utc_if_the_poll_has_no_time_zone(create_poll):
    poll = await create_poll("date", paperBallots=True)

    assert "7:00\N{NARROW NO-BREAK SPACE}PM UTC</bdi>" in await get_ballot_html(poll)


async def test_description_of_an_untranslated_poll_precedes_the_boxes(create_poll):
    poll = await create_poll(paperBallots=True, description="From May.")

    html = await get_ballot_html(poll)

    assert html.index("From May.") < html.index("<table")


async def test_descriptions_of_a_translated_poll_follow_the_boxes(create_poll):
    translations = {"es": SPANISH | {"description": "Desde mayo."}}
    poll = await create_poll(paperBallots=True, description="From May.", translations=translations)

    html = await get_ballot_html(poll)

    assert html.index("</table>") < html.index("From May.") < html.index("Desde mayo.")


async def test_option_description_is_in_every_language(create_poll):
    poll = await create_poll(
        paperBallots=True,
        options=[{"label": "Ana", "description": "Nurse"}, {"label": "Ruth"}],
        translations={"es": SPANISH | {"options": [{"description": "Enfermera"}, {}]}},
    )

    assert ["Nurse", "Enfermera"] in list_texts(await get_ballot_html(poll), "p")
