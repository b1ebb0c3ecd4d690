from remontada.core.errors import ApiError
from remontada.core.localization import LocalizedText


class WorkbookTooLargeError(ApiError):
    status_code = 413
    code = "import_workbook_too_large"
    message = LocalizedText(
        en="The workbook holds too much data. Save the sheet with the results as CSV.",
        es="El libro contiene demasiados datos. Guarda la hoja de resultados como CSV.",
    )


class TooManyRowsError(ApiError):
    status_code = 422
    code = "import_too_many_rows"
    message = LocalizedText(
        en="The file has more than {limit} rows. Split it, for example by season.",
        es="El archivo tiene más de {limit} filas. Divídelo, por ejemplo por temporadas.",
    )


class TooManyNamesError(ApiError):
    status_code = 422
    code = "import_too_many_names"
    message = LocalizedText(
        en="A league holds up to {limit} players, and this file would exceed that.",
        es="Una liga admite hasta {limit} jugadores, y con este archivo se superarían.",
    )


class UnreadableFileError(ApiError):
    status_code = 422
    code = "import_unreadable_file"
    message = LocalizedText(
        en="This file can’t be read. Save it as CSV (UTF-8) or .xlsx, with no password.",
        es="No se puede leer el archivo. Guárdalo como CSV (UTF-8) o .xlsx, sin contraseña.",
    )


class EmptyFileError(ApiError):
    status_code = 422
    code = "import_empty_file"
    message = LocalizedText(
        en="The file has no results. It needs one match per row, with players and score.",
        es="El archivo no tiene resultados. Pon un partido por fila, con jugadores y marcador.",
    )


class UnclosedQuoteError(ApiError):
    status_code = 422
    code = "import_unclosed_quote"
    message = LocalizedText(
        en="Line {line_number} opens a quotation mark and doesn’t close it. Remove the mark.",
        es="La línea {line_number} abre unas comillas que no se cierran. Quítalas.",
    )


class SecondTableError(ApiError):
    status_code = 422
    code = "import_second_table"
    message = LocalizedText(
        en="Line {line_number} starts a table with other columns. Import each table separately.",
        es="En la línea {line_number} empieza una tabla con otras columnas. Impórtala aparte.",
    )


class ImportNotReadyError(ApiError):
    status_code = 422
    code = "import_not_ready"
    message = LocalizedText(en="{reason}", es="{reason}")


class ImportPlayerNotFoundError(ApiError):
    status_code = 422
    code = "import_player_not_found"
    message = LocalizedText(
        en="The player chosen for “{name}” isn’t in this league.",
        es="El jugador elegido para «{name}» no está en esta liga.",
    )


class ImportNotFoundError(ApiError):
    status_code = 404
    code = "import_not_found"
    message = LocalizedText(
        en="This import no longer exists.",
        es="Esta importación ya no existe.",
    )


class ImportSeasonClosedError(ApiError):
    status_code = 409
    code = "import_season_closed"
    message = LocalizedText(
        en="The season has ended since this import, so its results can’t change.",
        es="La temporada terminó después de esta importación y sus resultados no pueden cambiar.",
    )
