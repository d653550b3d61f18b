from hereabouts.features.assistant.vocabulary.phrases import add_plurals, split_phrases
from hereabouts.models.places import Category

PHRASE_LISTS = {
    Category.CAFE: """
        cafe, caffe, coffee, coffee shop, coffeeshop, coffee house, coffeehouse, coffee bar,
        espresso, expresso, espresso bar, latte, cappuccino, capuccino, flat white,
        americano, macchiato, cortado, mocha, cold brew, pour over, caffeine, barista,
        roaster, roastery, tea, tea room, tearoom, tea house, teahouse, matcha, chai, boba,
        cuppa, cup of joe, decaf, hot chocolate, hot drink, cake, pastry, croissant, kaffee,
        kopi, fika, カフェ, 咖啡, 카페
    """,
    Category.FOOD: """
        food, foodie, eat, eating, eatery, eating out, restaurant, resto, restaraunt,
        resteraunt, ristorante, restaurante, lunch, dinner, breakfast, brekkie, brunch,
        supper, meal, snack, bite, grub, hungry, starving, peckish, famished, dine, diner,
        dining, cuisine, culinary, gastronomy, street food, bistro, brasserie, trattoria,
        osteria, taverna, izakaya, deli, canteen, buffet, takeaway, takeout, bakery, pizza,
        pizzeria, pasta, burger, hamburger, sushi, ramen, noodle, dumpling, dim sum, taco,
        burrito, tapas, kebab, falafel, curry, pho, steak, steakhouse, seafood, bbq,
        barbecue, sandwich, bagel, salad, soup, fried chicken, fish and chips, fries,
        pancake, waffle, dessert, gelato, ice cream, donut, doughnut, paella, pintxo, shawarma,
        feed me, tasty, table for, book a table, wings, ribs, hot dog, crepe, noodle bar,
        biryani, bibimbap, hot pot, hotpot, poke, burek, schnitzel, sausage, oyster,
        lobster, レストラン, 餐厅, 맛집
    """,
    Category.VIEWPOINT: """
        view, viewpoint, view point, viewing point, viewing platform, viewing spot, vista,
        lookout, look out point, overlook, overlooking, panorama, panoramic, skyline,
        cityscape, sunset, sun set, sunrise, sun rise, sundown, sun go down, sun going down,
        sun come up, rooftop, roof top, observation deck, observation tower, vantage point,
        belvedere, mirador, miradouro, from above, from up high, high up, up high,
        highest point, hilltop, birds eye, city lights, stargazing, stargaze, 展望台, 전망대
    """,
    Category.STUDY: """
        study, studying, library, revise, revising, revision, homework, coursework, cram,
        cramming, cowork, coworking, co working, workspace, work space, reading room,
        thesis, dissertation, essay, assignment, work remotely, remote work, remote working,
        work done, place to work, spot to work, somewhere to work, where to work, 図書館, 图书馆,
        도서관
    """,
    Category.HIDDEN: """
        hidden, hidden gem, gem, secret, off the beaten path, off the beaten track, offbeat,
        off beat, off the radar, under the radar, off the tourist trail, underrated,
        undiscovered, lesser known, less known, little known, unknown, tucked away,
        hideaway, hideout, obscure, secluded, non touristy, not touristy, less touristy,
        untouristy, only locals know, locals only, local secret, nobody knows, no one knows,
        tourists dont know, tourists miss, away from tourists, away from the tourists,
        away from the crowds, hole in the wall, overlooked, unexplored, nothing touristy,
        not too touristy, no tourists, without tourists, without the tourists, few tourists,
        fewer tourists, few people know, not many people know, not in the guidebooks,
        locals know, best kept secret, insider tip
    """,
    Category.PHOTO: """
        photo, foto, photograph, photography, photographer, photogenic, photoshoot,
        photo shoot, picture, pic, selfie, instagram, instagrammable, instagramable,
        instaworthy, insta, the gram, snapshot, portrait, backdrop, camera, street art,
        mural, graffiti
    """,
    Category.NATURE: """
        nature, park, garden, botanical, botanic, hike, hiking, trail, trek, trekking,
        forest, woods, woodland, tree, lake, pond, beach, waterfall, mountain, meadow,
        green space, green area, green spot, somewhere green, something green, greenery,
        outdoors, outdoorsy, picnic, wildlife, birdwatching, bird watching, countryside,
        fresh air, grass, seaside, wilderness, leafy,
        camping, 公園, 公园, 공원
    """,
}

# These name a category only when nothing else does: "cafe with wifi" asks for cafes alone.
WEAK_PHRASE_LISTS = {
    Category.CAFE: "brew, smoothie, juice",
    Category.FOOD: """
        vegan, vegetarian, veggie, halal, kosher, gluten free, bar, pub, beer, wine,
        cocktail, drinks, aperitivo, italian, chinese, thai, indian, mexican, japanese,
        korean, vietnamese, chicken, fish, rice, delicious
    """,
    Category.VIEWPOINT: "scenic, scenery, golden hour, summit, dusk",
    Category.STUDY: """
        work, working, laptop, wifi, wi fi, read, reading, focus, concentrate, desk, socket,
        outlet, exam, finals, write, writing
    """,
    Category.HIDDEN: "unusual, quirky",
    Category.PHOTO: "shoot, shot, snap, aesthetic, picturesque",
    Category.NATURE: """
        walk, stroll, outdoor, outside, green, river, riverside, swim, swimming, jog,
        jogging, run, running, flower, blossom, coast, sea, hill, natural, bird
    """,
}


def index_phrases(phrase_lists: dict[Category, str]) -> dict[str, Category]:
    return {
        phrase: category
        for category, phrases in phrase_lists.items()
        for phrase in add_plurals(split_phrases(phrases))
    }


WEAK_CATEGORIES_BY_PHRASE = index_phrases(WEAK_PHRASE_LISTS)
CATEGORIES_BY_PHRASE = WEAK_CATEGORIES_BY_PHRASE | index_phrases(PHRASE_LISTS)

WORDS_BY_EMOJI = {
    emoji: word
    for word, emojis in {
        "coffee": "☕🍵🧋🥐",
        "food": "🍕🍔🍜🍣🍝🌮🍽🍴🥗🥪🍦",
        "viewpoint": "🌅🌄🌇🌆",
        "study": "📚📖💻",
        "photo": "📷📸🤳",
        "nature": "🌳🌲🌿🏞🥾🏖⛰",
        "hidden": "💎🤫",
    }.items()
    for emoji in emojis
}
