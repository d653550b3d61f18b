"""A valid request for every OpenAPI operation. `{name}` takes a value from the scenario."""

import hashlib
import json
import re
from dataclasses import dataclass
from itertools import product

from dev.jpeg import create_jpeg
from hereabouts.main import create_routed_app
from hereabouts.openapi import build_openapi_document
from tests.support import FLORENCE
from tests.system.scenario import SECRET

OPENAPI_DOCUMENT = build_openapi_document(create_routed_app())
PUBLIC_OPERATION_IDS = {"get_health", "get_readiness", "request_code", "verify_code"}

POSITION = FLORENCE.model_dump()
BOUNDS = {"west": 11.2, "south": 43.7, "east": 11.3, "north": 43.85}
# Searches for the secret by its prefix, which a response may echo.
SEARCH_TEXT = SECRET[:-2]
EMAIL_HASHES = [
    hashlib.sha256(f"{username}@example.com".encode()).hexdigest() for username in ("alice", SECRET)
]

QUERIES = {
    "get_area_by_position": POSITION,
    "get_area_standings": POSITION,
    "get_nearest_city": POSITION,
    "get_place_allowance": POSITION,
    "list_assistant_suggestions": POSITION,
    "list_cell_places": {"level": 0, "cell": 0},
    "list_discover_places": POSITION,
    "list_duplicate_candidates": POSITION,
    "list_map_areas": BOUNDS,
    "list_map_markers": BOUNDS | {"zoom": 13},
    "list_meetup_markers": BOUNDS,
    "list_my_map_places": {"section": "saved"},
    "list_nearby_meetups": POSITION,
    "list_offline_places": {"section": "saved"},
    "list_place_summaries": {"id": "{place_id}"},
    "list_search_matches": POSITION | {"text": SEARCH_TEXT},
    "list_shared_lists": {"placeId": "{place_id}"},
    "list_suggested_users": POSITION,
    "list_thumbnails": {"key": "{key}"},
    "list_user_summaries": {"id": "{user_id}"},
    "search_cities": {"text": "Florence"},
    "search_users": {"username": SEARCH_TEXT},
}

BODIES = {
    "add_checkin_photo": {"photoKey": "{checkin_photo_key}"},
    "ask_assistant": POSITION | {"text": "cafes"},
    "add_import_places": {"places": []},
    "add_list_places": {"placeIds": ["{place_id}"]},
    "add_plan_stops": {"placeIds": ["{place_id}"], "dayIndex": 0},
    "claim_push": {},
    "create_checkin": POSITION | {"source": "live", "accuracyM": 8},
    "create_import": {"id": "{new_id}", "fileNames": ["trip.csv"]},
    "create_list": {"name": "Trip", "placeId": "{place_id}"},
    "create_list_plan": {"dayCount": 1},
    "create_meetup": {"placeId": "{place_id}", "title": "Walk", "startsAt": "2027-02-01T12:00:00Z"},
    "create_message": {"clientMessageId": "{new_id}", "placeId": "{place_id}"},
    "create_note": {"text": "Quiet"},
    "create_place": POSITION
    | {"id": "{new_id}", "title": "Bench", "category": "other"}
    | {"visibility": "public", "photoKey": "{new_photo_key}"},
    "create_report": {"targetType": "place", "targetId": "{place_id}", "reason": "spam"},
    "create_share_link": {"targetType": "place", "targetId": "{place_id}"},
    "create_song": {"title": "Azzurro", "artist": "Celentano"},
    "invite_to_meetup": {"userIds": ["{user_id}"]},
    "locate_place": POSITION | {"title": "Bench", "category": "other", "privateNote": ""},
    "mark_chat_read": {"sequence": 1},
    "mark_notifications_read": {"until": "2027-02-01T12:00:00Z"},
    "match_contacts": {"emailHashes": EMAIL_HASHES},
    "open_direct_chat": {"userId": "{user_id}"},
    "rename_list": {"name": "Trip"},
    "rename_plan": {"name": "Trip"},
    "reorder_plan_stops": {"stopIds": "{stop_ids}"},
    "replace_plan_stop": {"placeId": "{place_id}"},
    "report_device": {"timeZone": "Europe/Rome"},
    "request_code": {"email": "new@example.com"},
    "set_notification_preference": {"isEnabled": False},
    "set_onboarding_step": {"step": "done"},
    "set_plan_day_start": {"dayIndex": 0, "startMin": 600},
    "set_private_note": {"text": "Quiet"},
    "set_reaction": {"emoji": "👍"},
    "set_username": {"username": "robert"},
    "update_meetup": {"title": "Walk"},
    "update_place": {"title": "Bench"},
    "update_plan_stop": {"stayMin": 30},
    "update_profile": {"photoKey": "{new_avatar_key}"},
    "verify_code": {"email": "new@example.com", "code": "000000"},
    "verify_purchase": "{receipt}",
}

FORMS = {
    "upload_photo": {"id": "{new_id}", "purpose": "private"},
    "preview_import": {"fileName": "trip.csv"},
}
FILES = {"preview_import": b"name,lat,lng\nBench,43.7696,11.2558"}


def fill_template(template, values):
    if isinstance(template, dict):
        return {name: fill_template(value, values) for name, value in template.items()}
    if isinstance(template, list):
        return [fill_template(value, values) for value in template]
    if isinstance(template, str) and (match := re.fullmatch(r"\{(\w+)\}", template)):
        return values[match[1]]
    return template


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str

    def list_parameter_names(self):
        templates = [self.path, *(table.get(self.id) for table in (QUERIES, BODIES, FORMS))]
        return sorted(set(re.findall(r"\{(\w+)\}", json.dumps(templates))))

    def list_value_combinations(self, values_by_name):
        names = self.list_parameter_names()
        combinations = product(*(values_by_name[name] for name in names))
        return [dict(zip(names, values, strict=True)) for values in combinations]

    def build_body(self, values):
        return fill_template(BODIES.get(self.id), values)

    def build_query(self, values):
        return fill_template(QUERIES.get(self.id), values)

    async def send_request(self, client, values):
        form = fill_template(FORMS.get(self.id), values)
        return await client.request(
            self.method,
            self.path.format(**values),
            params=self.build_query(values),
            json=self.build_body(values),
            data=form,
            files=form and {"file": ("upload", FILES.get(self.id) or create_jpeg())},
        )


OPERATIONS = {
    definition["operationId"]: Operation(definition["operationId"], method.upper(), path)
    for path, definitions in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}
