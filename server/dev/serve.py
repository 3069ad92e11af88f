"""Prepares a database and serves the API on it."""

import os
import subprocess
import sys
from argparse import ArgumentParser, Namespace

import uvicorn
from sqlalchemy import make_url

from dev.databases import drop_database, get_dev_database_url, prepare_database

# The loader sets its clock to past times, so it needs a process of its own.
DEMO_LOADER_COMMAND = [sys.executable, "-m", "dev.demo"]


def parse_arguments() -> Namespace:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=os.environ.get("EXPO_PUBLIC_API_PORT", "8000"))
    parser.add_argument("--fresh-database", metavar="NAME", help="recreate and use this database")
    parser.add_argument(
        "--demo",
        choices=["wait", "background"],
        help="load the demo shop if it is missing, before or while serving",
    )
    parser.add_argument("--smtp", action="store_true", help="send mail instead of printing it")
    parser.add_argument("--reload", action="store_true", help="restart when the source changes")
    return parser.parse_args()


def serve_api(arguments: Namespace) -> None:
    if arguments.fresh_database:
        drop_database(arguments.fresh_database)
    database_name = arguments.fresh_database or make_url(get_dev_database_url()).database
    if not database_name:
        raise SystemExit("DATABASE_URL must end with a database name, such as /klimis_dev")

    os.environ["DATABASE_URL"] = prepare_database(database_name)
    os.environ.setdefault("PUBLIC_URL", f"http://localhost:{arguments.port}")
    if arguments.demo == "wait":
        subprocess.run(DEMO_LOADER_COMMAND, check=True)
    elif arguments.demo == "background":
        subprocess.Popen(DEMO_LOADER_COMMAND)

    uvicorn.run(
        "dev.main:create_preview_app" if arguments.smtp else "dev.main:create_dev_app",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        log_level=os.environ.get("LOG_LEVEL", "INFO").lower(),
        reload=arguments.reload,
        reload_dirs=["klimis", "dev"] if arguments.reload else None,
    )


if __name__ == "__main__":
    serve_api(parse_arguments())
