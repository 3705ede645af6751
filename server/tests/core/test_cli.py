import pytest
from typer.testing import CliRunner

from tests.support.polling import find_free_port
from tests.support.workspaces import PASSWORD, ApiClient
from tranche.cli import app
from tranche.core.settings import Settings, load_settings


@pytest.fixture
def run_cli(database_url):
    def invoke_command(arguments, stdin=None, url=database_url):
        return CliRunner().invoke(app, arguments, input=stdin, env={"DATABASE_URL": url})

    return invoke_command


def build_arguments(email):
    return ["create-workspace", "--name", "Acme", "--admin-email", email, "--admin-name", "Ann"]


def test_created_admin_signs_in_with_the_password_from_stdin(run_cli, api_url):
    arguments = [*build_arguments("Ann@Acme.example"), "--funding-enabled", "--password-stdin"]
    run_cli(arguments, stdin=f"{PASSWORD}\r\n")

    session = ApiClient(api_url).sign_in("ann@acme.example").session

    assert (session["user"]["role"], session["workspace"]["fundingEnabled"]) == ("admin", True)


def test_taken_email_is_one_line(run_cli, workspace):
    email = workspace.admin.user["email"]

    result = run_cli(build_arguments(email))

    assert (result.exit_code, result.output) == (1, f"The email {email} belongs to a user.\n")


def test_migrate_can_be_repeated(run_cli):
    assert run_cli(["migrate"]).output == "The database schema is current.\n"


def test_unreachable_database_is_one_line(run_cli):
    result = run_cli(["migrate"], url=f"postgresql://127.0.0.1:{find_free_port()}/tranche")

    [line] = result.output.splitlines()
    assert (result.exit_code, "DATABASE_URL" in line) == (1, True)


def test_missing_and_invalid_settings_are_named_in_one_line(settings_variables, monkeypatch):
    for name, value in {**settings_variables, "SECRET_KEY": "short", "SMTP_URL": ""}.items():
        monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=r"^[^\n]*SECRET_KEY is invalid.*SMTP_URL is not set\.$"):
        load_settings(Settings)
