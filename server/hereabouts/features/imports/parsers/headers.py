"""The role of a spreadsheet column or a GeoJSON property, from its name."""

import re
from functools import lru_cache

from hereabouts.core.text import normalize_text
from hereabouts.features.imports.parsers.records import ColumnRole

MAX_HEADER_LENGTH = 80
# Within a role, earlier names are preferred.
ENGLISH_HEADERS = {
    ColumnRole.TITLE: "title, name, place name, location name, business name, venue name, "
    "place, venue, spot, poi, label",
    ColumnRole.LATITUDE: "latitude, lat, gps latitude, gps lat, y",
    ColumnRole.LONGITUDE: "longitude, lng, lon, long, gps longitude, gps lon, gps lng, x",
    ColumnRole.POSITION: "coordinates, coords, position, gps, gps coordinates, wkt, geometry, "
    "lat lng, lat lon, lat long, latitude longitude, lng lat, lon lat, long lat, "
    "longitude latitude",
    ColumnRole.LINK: "google maps url, google maps link, google maps, map link, maps link, "
    "map, url, link",
    ColumnRole.ADDRESS: "address, full address, street address, location, where",
    ColumnRole.NOTE: "note, notes, private note, description, desc, comment, comments, "
    "user comment, review text published, review comment, memo, remarks, why",
    ColumnRole.TAGS: "tags, tag, labels, list, list name, category, categories, type, group",
    ColumnRole.DATE: "date, created at, created, published, date added, added, added on, saved, "
    "saved on, visited, visited on, timestamp, date time, time",
    ColumnRole.IGNORED: "id, icon, photos, color",
}
# German, French, Spanish, Italian, Portuguese and Dutch, whose spreadsheets put the day first.
EUROPEAN_HEADERS = {
    ColumnRole.TITLE: "titel, bezeichnung, titre, nom, título, nombre, titolo, nome, naam, "
    "lieu, lugar, luogo",
    ColumnRole.LATITUDE: "breitengrad, breite, latitud, latitudine, breedtegraad",
    ColumnRole.LONGITUDE: "längengrad, laengengrad, länge, longitud, longitudine, lengtegraad",
    ColumnRole.POSITION: "koordinaten, coordonnées, coordenadas, coördinaten",
    ColumnRole.LINK: "lien, enlace",
    ColumnRole.ADDRESS: "adresse, anschrift, dirección, indirizzo, endereço, morada, adres",
    ColumnRole.NOTE: "notiz, notizen, beschreibung, kommentar, bemerkung, commentaire, remarque, "
    "nota, notas, descripción, comentario, descrizione, commento, descrição, notitie, "
    "beschrijving, opmerking",
    ColumnRole.TAGS: "kategorie, liste, catégorie, étiquettes, categoría, etiquetas, lista, lijst",
    ColumnRole.DATE: "datum, hinzugefügt am, ajouté le, fecha, data",
}
OTHER_HEADERS = {
    ColumnRole.TITLE: "タイトル, 名前, 名称, 标题, 이름, 제목, название",
    ColumnRole.LATITUDE: "緯度, 纬度, 위도, широта",
    ColumnRole.LONGITUDE: "経度, 经度, 經度, 경도, долгота",
    ColumnRole.POSITION: "座標, 坐标, 좌표, координаты",
    ColumnRole.ADDRESS: "住所, 地址, 주소, адрес",
    ColumnRole.NOTE: "メモ, コメント, 备注, 메모, заметка, описание",
    ColumnRole.TAGS: "タグ, 标签, 태그, теги",
    ColumnRole.DATE: "日付, 日期, 날짜, дата",
}
UNIT_PATTERN = re.compile(r"[(\[].*[)\]]")


@lru_cache(maxsize=1024)
def normalize_header(name: str) -> str:
    """ "Place_Name (EN)" and "placeName" both become "placename"."""
    return normalize_text(UNIT_PATTERN.sub("", name[:MAX_HEADER_LENGTH])).replace(" ", "")


def index_headers(headers: dict[ColumnRole, str]) -> dict[str, ColumnRole]:
    return {
        normalize_header(name): role for role, names in headers.items() for name in names.split(",")
    }


EUROPEAN_ROLES = index_headers(EUROPEAN_HEADERS)
ROLES = index_headers(ENGLISH_HEADERS) | EUROPEAN_ROLES | index_headers(OTHER_HEADERS)
RANKS = {header: rank for rank, header in enumerate(ROLES)}


def get_header_role(name: str) -> ColumnRole:
    return ROLES.get(normalize_header(name), ColumnRole.EXTRA)


def get_header_rank(name: str) -> int:
    return RANKS.get(normalize_header(name), len(RANKS))


def is_european_header(name: str) -> bool:
    return normalize_header(name) in EUROPEAN_ROLES
