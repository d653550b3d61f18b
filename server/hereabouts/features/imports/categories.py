"""Chooses an imported place's category from its source's category, tags and title."""

from hereabouts.core.text import normalize_text
from hereabouts.features.imports.parsers.records import SourceRecord
from hereabouts.models.places import Category

KEYWORDS = {
    Category.CAFE: "cafe cafes caffe coffee kaffee espresso roastery tea teahouse bakery "
    "boulangerie patisserie pasticceria backerei",
    Category.FOOD: "food restaurant restaurants restaurante ristorante trattoria osteria pizzeria "
    "pizza bistro brasserie creperie taverna taqueria tapas sushi ramen burger diner gelateria "
    "brunch lunch dinner eat",
    Category.VIEWPOINT: "viewpoint viewpoints lookout overlook mirador miradouro belvedere "
    "aussichtspunkt",
    Category.STUDY: "study library libraries bibliothek bibliotheque biblioteca coworking",
    Category.NATURE: "nature park parks parc parque parco garden gardens jardin giardino beach "
    "beaches playa plage praia platja lake waterfall forest hike hikes hiking",
}
CATEGORIES_BY_KEYWORD = {
    keyword: category for category, keywords in KEYWORDS.items() for keyword in keywords.split()
}
CATEGORIES_BY_VALUE = {category.value: category for category in Category}
MAX_SCANNED_LENGTH = 300


def infer_category(record: SourceRecord) -> Category:
    if category := CATEGORIES_BY_VALUE.get(record.category_hint):
        return category
    text = " ".join([record.category_hint, *record.tags, record.title])[:MAX_SCANNED_LENGTH]
    categories = map(CATEGORIES_BY_KEYWORD.get, normalize_text(text).split())
    return next(filter(None, categories), Category.OTHER)
