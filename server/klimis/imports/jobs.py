from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID

from klimis.database.engine import create_database_engine, create_session_factory
from klimis.http.dependencies import CallerDatabase
from klimis.http.tokens import PersonalToken
from klimis.imports import service
from klimis.imports.child_process import MAX_PARSING_CPU_SECONDS, limit_cpu_time
from klimis.imports.options import ImportOptions
from klimis.imports.parsing import ParsedFile, parse_file
from klimis.imports.responses import build_preview, build_result
from klimis.imports.schemas import ImportPreviewRead, ImportResultRead
from klimis.localization import Language
from klimis.roles import ADMIN_ONLY
from klimis.settings import DatabaseSettings


@dataclass(frozen=True, kw_only=True)
class ImportJob:
    """One request's import, in a form that can be sent to a child process."""

    settings: DatabaseSettings
    auth_session_id: UUID
    language: Language
    content: bytes
    options: ImportOptions

    def preview_file(self) -> ImportPreviewRead:
        with self._connect_database() as database:
            parsed_file = self._parse_content(database)
            with database.begin_read(ADMIN_ONLY) as context:
                changes = service.plan_import(context, parsed_file=parsed_file)
        return build_preview(parsed_file, changes, self.language)

    def import_file(self) -> ImportResultRead:
        with self._connect_database() as database:
            parsed_file = self._parse_content(database)
            with database.begin_write(ADMIN_ONLY) as context:
                action_counts = service.apply_import(context, parsed_file=parsed_file)
        return build_result(parsed_file, action_counts, self.language)

    def _parse_content(self, database: CallerDatabase) -> ParsedFile:
        with database.begin_read(ADMIN_ONLY) as context:
            branches = service.list_target_branches(context, branch_id=self.options.branch_id)
        with limit_cpu_time(MAX_PARSING_CPU_SECONDS):
            return parse_file(self.content, options=self.options, branches=branches)

    @contextmanager
    def _connect_database(self) -> Iterator[CallerDatabase]:
        engine = create_database_engine(self.settings)
        try:
            token = PersonalToken(self.auth_session_id)
            yield CallerDatabase(create_session_factory(engine), token)
        finally:
            engine.dispose()
