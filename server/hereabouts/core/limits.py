"""Input limits and rate limits. Text lengths are in code points."""

from dataclasses import dataclass
from datetime import timedelta

MAX_JSON_BODY_BYTES = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_PHOTO_BYTES = 32 * 1024 * 1024
# By Pillow's format name. Each fits the decoder process's memory cap. "JPEG" includes MPO.
MAX_PHOTO_PIXELS_BY_FORMAT = {
    "JPEG": 210_000_000,
    "HEIF": 65_000_000,
    "PNG": 65_000_000,
    "AVIF": 25_000_000,
    "WEBP": 25_000_000,
}
MAX_PROGRESSIVE_JPEG_PIXELS = 51_000_000
MAX_PHOTO_SIDE_PX = 65_535
MAX_CONCURRENT_UPLOADS_PER_USER = 4
UPLOAD_STALL_TIMEOUT_S = 30.0
UPLOAD_TIMEOUT_S = 600.0
MAX_RECEIPT_LENGTH = 32 * 1024
MAX_SOCKET_FRAME_BYTES = 64 * 1024
MAX_SOCKETS_PER_USER = 10

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

MIN_USERNAME_LENGTH = 3
MAX_USERNAME_LENGTH = 20
MAX_DISPLAY_NAME_LENGTH = 50
MAX_EMAIL_LENGTH = 254
MAX_PLACE_TITLE_LENGTH = 60
MAX_NOTE_LENGTH = 280
MAX_PRIVATE_NOTE_LENGTH = 5_000
MAX_LIST_NAME_LENGTH = 80
MAX_PLAN_NAME_LENGTH = 80
MAX_MEETUP_TITLE_LENGTH = 80
MAX_SONG_TEXT_LENGTH = 200
MAX_SEARCH_LENGTH = 500
MAX_REPORT_COMMENT_LENGTH = 500
MAX_MESSAGE_LENGTH = 4_000
MAX_URL_LENGTH = 2_048

MAX_FREE_SAVE_COUNT = 10
MAX_SONGS_PER_USER_AND_PLACE = 3
MAX_NOTES_PER_USER_AND_PLACE = 5
MAX_PUBLIC_PLACES_PER_USER_AND_RADIUS = 3
PUBLIC_PLACE_LIMIT_RADIUS_M = 25
MAX_CONTACT_HASHES_PER_REQUEST = 5_000
MAX_PLAN_DAY_COUNT = 14
MAX_PLAN_DAY_STOP_COUNT = 20
MIN_STAY_MIN = 5
MAX_STAY_MIN = 720
MAX_LIST_PLACE_COUNT = 1_000
MAX_LIST_MEMBER_COUNT = 100
MAX_MEETUP_ATTENDEE_COUNT = 500
MAX_MEETUP_INVITEE_COUNT = 500
MAX_ACTIVE_MEETUPS_PER_HOST = 10
MAX_UNANSWERED_MESSAGE_COUNT = 3
MAX_PRIVATE_PLACE_COUNT = 10_000

MAX_IMPORT_FILE_BYTES = 32 * 1024 * 1024
MAX_IMPORT_EXPANDED_BYTES = 128 * 1024 * 1024
MAX_IMPORT_MEMBER_COUNT = 20_000
MAX_IMPORT_ARCHIVE_DEPTH = 2
MAX_IMPORT_NESTING_DEPTH = 64
# XML tags, JSON arrays and objects. A GPX track of 32 MiB has about two million.
MAX_IMPORT_NODE_COUNT = 3_000_000
MAX_IMPORT_COLUMN_COUNT = 200
# Counted before repeated visits to one place are merged.
MAX_IMPORT_RECORD_COUNT = 60_000
MAX_IMPORT_BATCH_SIZE = 1_000
MAX_IMPORT_FILE_COUNT = 50
MAX_FILE_NAME_LENGTH = 255


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


CODE_REQUESTS_PER_ADDRESS = RateLimit("code_address", 100, timedelta(hours=1))
# One network can spend two of its windows within one window of the email, so each limit per email
# is more than twice the limit per email and network.
CODE_RESENDS_PER_EMAIL_AND_NETWORK = RateLimit("code_resend", 1, timedelta(seconds=30))
CODE_REQUESTS_PER_EMAIL_AND_NETWORK = RateLimit("code_email_network", 5, timedelta(hours=1))
CODE_REQUESTS_PER_EMAIL = RateLimit("code_email", 20, timedelta(hours=1))
CODE_FAILURES_PER_EMAIL_AND_NETWORK = RateLimit("code_failure_network", 20, timedelta(days=1))
# Any 24 hours overlap two windows at most: 98 of a million codes, under 1 in 10,000.
CODE_FAILURES_PER_EMAIL = RateLimit("code_failure", 49, timedelta(days=1))
WRITES_PER_USER = RateLimit("write", 120, timedelta(minutes=1))
UPLOADS_PER_USER = RateLimit("upload", 120, timedelta(hours=1))
PUBLIC_PLACES_PER_USER = RateLimit("public_place", 100, timedelta(days=1))
MESSAGES_PER_USER = RateLimit("message", 120, timedelta(minutes=1))
CHAT_REQUESTS_PER_USER = RateLimit("chat_request", 20, timedelta(days=1))
REPORT_MAILS = RateLimit("report_mail", 1, timedelta(hours=1))
RECEIPTS_PER_USER = RateLimit("receipt", 30, timedelta(hours=1))
CONTACT_HASHES_PER_USER = RateLimit("contact_hash", 20_000, timedelta(days=1))
IMPORT_PREVIEWS_PER_USER = RateLimit("import_preview", 200, timedelta(hours=1))
IMPORTED_PLACES_PER_USER = RateLimit("imported_place", 50_000, timedelta(days=1))
EXPORTS_PER_USER = RateLimit("export", 5, timedelta(hours=1))
