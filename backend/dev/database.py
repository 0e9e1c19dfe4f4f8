"""Creates development, test and benchmark databases on the server that DATABASE_URL names."""

import os
from urllib.parse import urlsplit

import psycopg
from psycopg import sql

DEFAULT_DATABASE_URL = "postgresql://localhost:5432/haulpost"


def get_database_url(name_suffix: str = "") -> str:
    url = urlsplit(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url._replace(path=url.path + name_suffix).geturl()


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.removeprefix("/")


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database, from which others can be created and dropped."""
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def recreate_database(database_url: str) -> None:
    drop_database(database_url)
    create_database(database_url)
