"""The entry point of the parser's sandbox. A request is a line of `ParseOptions`, then the file."""

from hereabouts.core.fork_server import serve_forks
from hereabouts.features.imports.candidates import read_candidates
from hereabouts.features.imports.errors import ImportFileError
from hereabouts.features.imports.parsers.records import SpreadsheetOptions
from hereabouts.features.imports.schemas import RESULT_ADAPTER, ParseOptions, ParseRefusal

# A GeoJSON file of 32 MiB that is all polygons takes about 400 MB.
MAX_DATA_BYTES = 600_000_000


def handle_request(request: bytes) -> bytes:
    options_json, _, content = request.partition(b"\n")
    options = ParseOptions.model_validate_json(options_json)
    spreadsheet_options = SpreadsheetOptions(tuple(options.column_roles), options.date_order)
    try:
        parsed_file = read_candidates(content, options.file_name, spreadsheet_options)
    except ImportFileError as error:
        return RESULT_ADAPTER.dump_json(ParseRefusal(code=error.code, detail=str(error)))
    return RESULT_ADAPTER.dump_json(parsed_file)


if __name__ == "__main__":
    serve_forks(handle_request, max_data_bytes=MAX_DATA_BYTES)
