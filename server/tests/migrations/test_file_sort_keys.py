from convoca.files.paths import build_file_sort_key


async def test_stored_files_get_the_sort_key_of_a_new_upload(released_database):
    await released_database.connection.execute("UPDATE files SET name = 'Cœur É ٢ ' || name")

    await released_database.upgrade_schema()

    files = await released_database.connection.fetch("SELECT name, sort_key FROM files")
    assert {file["sort_key"] == build_file_sort_key(file["name"]) for file in files} == {True}
