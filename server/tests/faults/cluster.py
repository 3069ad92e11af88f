"""A private PostgreSQL cluster, which a test may crash."""

import os
import secrets
import shutil
import signal
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg

from tests.support.loopback import bind_loopback_socket

SUPERUSER = "postgres"
# PostgreSQL does not run as root.
SYSTEM_USER = "postgres" if os.geteuid() == 0 else None
SETTINGS = (
    "listen_addresses=127.0.0.1",
    "unix_socket_directories=",
    # Otherwise a commit that did not wait for the disk would soon be written anyway.
    "wal_writer_delay=10s",
)


def find_free_port():
    with bind_loopback_socket() as probe_socket:
        return probe_socket.getsockname()[1]


class Cluster:
    def __init__(self, directory):
        self.directory = directory
        self._port = find_free_port()
        self._password = (directory / "password").read_text()
        self._program_directory = Path(
            subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        )

    def build_url(self, database_name, role_name=SUPERUSER):
        return f"postgresql://{role_name}:{self._password}@127.0.0.1:{self._port}/{database_name}"

    def run_program(self, program_name, *arguments):
        """The environment is replaced, so that no PG* variable can name another cluster."""
        subprocess.run(
            [self._program_directory / program_name, *arguments],
            check=True,
            cwd=self.directory,
            env={"PGDATA": "data", "PGPORT": str(self._port), "LC_ALL": "C"},
            user=SYSTEM_USER,
        )

    def initialize(self):
        options = ["--pwfile=password", "--auth=scram-sha-256", "--encoding=UTF8", "--no-sync"]
        self.run_program("initdb", "--username", SUPERUSER, *options)

    def start(self):
        options = " ".join(f"-c {setting}" for setting in SETTINGS)
        self.run_program("pg_ctl", "start", "--log=postgresql.log", "--options", options)

    def crash(self):
        """End every process without a checkpoint, so that the next start runs crash recovery."""
        self.run_program("pg_ctl", "stop", "--mode=immediate")

    @contextmanager
    def suspend_processes(self):
        """Pause this cluster's postmaster and its children until the block exits."""
        postmaster_id = int((self.directory / "data" / "postmaster.pid").read_text().split()[0])
        os.kill(postmaster_id, signal.SIGSTOP)
        child_ids = subprocess.check_output(["pgrep", "-P", str(postmaster_id)]).split()
        try:
            for child_id in child_ids:
                os.kill(int(child_id), signal.SIGSTOP)
            yield
        finally:
            for process_id in (*child_ids, postmaster_id):
                os.kill(int(process_id), signal.SIGCONT)

    def execute_sql(self, statement):
        with psycopg.connect(self.build_url("postgres"), autocommit=True) as connection:
            connection.execute(statement)

    def create_database(self, name, *, owner_attributes=""):
        """Create a database and its owner, who is not a superuser. Return the owner's address."""
        self.execute_sql(f"CREATE USER {name} PASSWORD '{self._password}' {owner_attributes}")
        self.execute_sql(f"CREATE DATABASE {name} OWNER {name}")
        return self.build_url(name, name)


@contextmanager
def create_cluster_directory():
    with TemporaryDirectory(prefix="klimis_cluster_") as directory:
        if SYSTEM_USER:
            shutil.chown(directory, SYSTEM_USER)
        yield Path(directory)


@contextmanager
def create_cluster_template():
    """Yield the directory of a cluster that has never run. Copying it is cheaper than initdb."""
    with create_cluster_directory() as directory:
        (directory / "password").write_text(secrets.token_hex())
        Cluster(directory).initialize()
        yield directory


@contextmanager
def run_cluster(template_directory):
    with create_cluster_directory() as directory:
        # Unlike shutil.copytree, this keeps the files' owner.
        subprocess.run(["cp", "-pR", *template_directory.iterdir(), directory], check=True)
        cluster = Cluster(directory)
        cluster.start()
        try:
            yield cluster
        finally:
            cluster.crash()
