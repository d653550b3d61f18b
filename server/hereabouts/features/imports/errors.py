from hereabouts.core.errors import ApiError
from hereabouts.core.limits import MAX_PRIVATE_PLACE_COUNT


class ImportFileError(ApiError):
    """The base of the errors that refuse a file."""


class ImportFormatUnsupportedError(ImportFileError):
    code = "import_format_unsupported"
    title = "The file is not in a supported format."


class ImportFileMalformedError(ImportFileError):
    code = "import_file_malformed"
    title = "The file is truncated, encrypted or syntactically invalid."


class ImportColumnsMissingError(ImportFileError):
    code = "import_columns_missing"
    title = "No row of the spreadsheet names a title, position or link column."


class ImportColumnsAmbiguousError(ImportFileError):
    code = "import_columns_ambiguous"
    title = "The spreadsheet needs exactly one latitude and one longitude column, or neither."


class ImportRowMisalignedError(ImportFileError):
    code = "import_row_misaligned"
    title = "A row of the spreadsheet has more cells than the header, or an unclosed quote."


class ImportProjectionUnsupportedError(ImportFileError):
    code = "import_projection_unsupported"
    title = "The coordinates are not WGS 84 degrees."


class ImportLimitError(ImportFileError):
    """The base of the errors that refuse a whole archive when one member raises them."""


class ImportTooComplexError(ImportLimitError):
    code = "import_too_complex"
    title = "The file exceeds a limit on members, expanded size, nesting or parsing time."


class ImportTooManyPlacesError(ImportLimitError):
    code = "import_too_many_places"
    title = f"The file holds more than {MAX_PRIVATE_PLACE_COUNT:,} places."


FILE_ERRORS = (
    ImportFormatUnsupportedError,
    ImportFileMalformedError,
    ImportColumnsMissingError,
    ImportColumnsAmbiguousError,
    ImportRowMisalignedError,
    ImportProjectionUnsupportedError,
    ImportTooComplexError,
    ImportTooManyPlacesError,
)
