import pytest
from sqlalchemy import make_url

from hereabouts.core.database_url import parse_database_url
from tests.system.processes import EXECUTABLE, run_command


def add_query(database_url, query):
    return f"{database_url}{'&' if make_url(database_url).query else '?'}{query}"


@pytest.mark.parametrize(
    "query",
    [
        "connect_timeout=10",
        "connect_timeout=0",
        "channel_binding=prefer&gssencmode=disable",
        "keepalives=1&keepalives_idle=30&tcp_user_timeout=9000",
        "sslmode=prefer&application_name=api&target_session_attrs=read-write",
        "options=-c%20work_mem%3D8MB",
    ],
)
async def test_libpq_options_work(settings, use_database, alice, query):
    use_database(add_query(settings.database_url, query))

    assert (await alice.get("/me")).status_code == 200


@pytest.mark.parametrize(
    "option",
    ["channel_binding=require", "gssencmode=require", "connect_timeout=soon", "sslrootcert=system"],
)
def test_unusable_option_is_named(option):
    with pytest.raises(ValueError, match=f"the option {option.partition('=')[0]}"):
        parse_database_url(f"postgresql://db.example.com/name?{option}")


@pytest.mark.parametrize(
    ("option", "expected_status"), [("channel_binding=require", 2), ("requirepeer=postgres", 1)]
)
async def test_command_prints_one_line_that_names_the_option(settings, option, expected_status):
    environment = {"DATABASE_URL": add_query(settings.database_url, option)}

    output = await run_command(
        EXECUTABLE, "migrate", env=environment, expected_status=expected_status
    )

    [line] = output.splitlines()
    assert option.partition("=")[0] in line


def test_each_host_keeps_the_login_and_the_options():
    address = parse_database_url("postgres://u:p%2Cw@a:1,[::1]:2/name?sslmode=require")

    assert address.host_urls == [
        "postgres://u:p%2Cw@a:1/name?sslmode=require",
        "postgres://u:p%2Cw@[::1]:2/name?sslmode=require",
    ]


async def test_address_without_a_matching_host_is_unavailable(settings, use_database, alice):
    use_database(add_query(settings.database_url, "target_session_attrs=standby"))

    assert (await alice.get("/me")).status_code == 503
