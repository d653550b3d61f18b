"""The parser's word lists. The place concepts are in `features/search/concepts/`."""

from hereabouts.features.assistant.vocabulary.phrases import split_phrases

NUMBERS_BY_PHRASE = {
    **dict.fromkeys(("a", "an", "single", "a single"), 1),
    **dict.fromkeys(("couple", "a couple", "couple of", "a couple of"), 2),
    **dict.fromkeys(("few", "a few", "several"), 3),
    **{
        word: number
        for number, word in enumerate(
            """zero one two three four five six seven eight nine ten eleven twelve thirteen
            fourteen fifteen sixteen seventeen eighteen nineteen twenty""".split()  # noqa: SIM905
        )
    },
    "a dozen": 12,
    "thirty": 30,
    "forty": 40,
    "fifty": 50,
    "hundred": 100,
    "a hundred": 100,
}

WORDS_BY_ABBREVIATION = {
    "wknd": "weekend",
    "wkend": "weekend",
    "wkd": "weekend",
    "tmrw": "tomorrow",
    "tmr": "tomorrow",
    "tonite": "tonight",
    "bfast": "breakfast",
    "itin": "itinerary",
    "ppl": "people",
    "frnds": "friends",
    "smth": "something",
    "sth": "something",
    "lib": "library",
    "ig": "instagram",
}

METERS_BY_UNIT = {
    **dict.fromkeys(split_phrases("m, meter, meters, metre, metres, yards"), 1),
    **dict.fromkeys(split_phrases("k, km, kms, kilometer, kilometers"), 1000),
    **dict.fromkeys(split_phrases("kilometre, kilometres"), 1000),
    **dict.fromkeys(split_phrases("mi, mile, miles"), 1609),
    **dict.fromkeys(split_phrases("block, blocks"), 100),
    # On foot.
    **dict.fromkeys(split_phrases("min, mins, minute, minutes"), 80),
}

DAYS_BY_UNIT = {
    **dict.fromkeys(split_phrases("h, hr, hrs, hour, hours"), 1 / 24),
    **dict.fromkeys(split_phrases("d, day, days, dais, dias, dayer, night, nights"), 1),
    **dict.fromkeys(split_phrases("wk, wks, week, weeks"), 7),
    **dict.fromkeys(split_phrases("fortnight, fortnights"), 14),
    **dict.fromkeys(split_phrases("month, months"), 30),
    **dict.fromkeys(split_phrases("year, years"), 365),
}

WEEKDAYS_BY_WORD = {
    word: weekday
    for weekday, words in enumerate(
        (
            "mon, monday",
            "tue, tues, tuesday",
            "wed, wednesday",
            "thu, thur, thurs, thursday",
            "fri, friday",
            "sat, saturday",
            "sun, sunday",
        )
    )
    for word in split_phrases(words)
}

FUNCTION_WORDS = split_phrases("""
    a, an, the, i, im, ive, id, ill, me, my, we, us, our, you, your, it, its, is, are, am, be, was,
    were, been, do, does, did, have, has, had, can, could, should, would, will, to, of, in, on, at,
    by, for, from, with, without, within, and, or, but, not, no, nor, so, if, as, than, then, that,
    this, these, those, there, theres, here, what, whats, where, wheres, which, who, when, how,
    some, any, all, only, just, also, too, very, really, please, pls, plz, thanks, thx, near,
    around, about, over, under, up, out, into, during, next, except, excluding, plus, they, their,
    them, u, today, tonight, tomorrow, now, mostly, mainly, including
""")

# Stop words, which never become keywords.
FILLER_WORDS = FUNCTION_WORDS | split_phrases("""
    place, places, spot, spots, somewhere, something, anything, anywhere, everything, thing,
    things, stuff, location, locations, area, areas, city, town, centre, center, downtown, nearby,
    nearest, closest, close, local, locally, show, find, get, give, take, taking, tell, go, going,
    see, watch, catch, visit, visiting, explore, try, want, wanna, need, like, likes, liked, love,
    loves, loved, look, looking, search, recommend, recommended, recommendation, recommendations,
    recs, suggest, suggestions, idea, ideas, help, know, grab, make, spend, stay, staying, check,
    good, great, best, top, nice, cool, decent, popular, amazing, awesome, interesting, beautiful,
    pretty, lovely, cute, perfect, favorite, favourite, favorites, favourites, most, more, lots,
    must, worth, open, right, hey, hi, hello, ok, okay, people, person, trip, morning, afternoon,
    day, days, week, weekend, time, directions, called, named, added, posted, dropped, shared,
    found, one, ones, option, options, lets, let, gimme, got, maybe, else, mood, interested,
    craving, crave, fancy, feel, feeling, feels, drink, sit, hang, meet, last, lately, round, away,
    far, kind, sort, type, list, surprise, friendly, charming, special, gorgeous, stunning,
    memorable, along, beside, partner, parents, wife, husband, mum, mom, mother, dad, father,
    sister, brother, friend, mate, guys, someone, anyone, anybody, everyone, he, she, his, her,
    hes, shes, him, weve, wed, youre, thats, whos, myself, ourselves, um, umm, uh, hmm, ugh, yo,
    lol, omg, idk, asap, kinda, sorta, gonna, gotta, bit, little, lot, big, small, huge, proper,
    real, actual, actually, seriously, super, quite, rather, honestly, literally, ideally,
    preferably, possibly, probably, perhaps, definitely, thank, cheers, sorry, yes, yeah,
    well, still, even, ever, already, again, yet, soon, later, after, before, while, until, till,
    because, cos, cause, since, though, why, whatever, wherever, both, either, other, another,
    each, every, much, many, enough, few, plenty, off, down, back, through, across, between,
    having, being, doing, getting, gets, goes, went, come, coming, bring, bringing, keep,
    put, use, using, play, playing, enjoy, enjoying, serve, serves, serving, sell, sells, selling,
    offer, offers, allow, allows, allowed, welcome, welcomes, accepts, takes, showing, shows,
    watching, seeing, trying, exploring, spending, wants, wanted, needs, needed, hoping, hope,
    wish, prefer, think, thinking, wondering, dying, murder, kill, keen, fan, fans, lover, lovers,
    obsessed, adore, might, may, shall, able, possible, available, suitable, ideal, safe, sure,
    fine, better, greatest, nicest, coolest, prettiest, finest, excellent, fantastic, wonderful,
    incredible, epic, solid, legit, famous, fresh, juicy, hot, boring, style, vibe, vibes,
    atmosphere, experience, experiences, scene, joint, joints, venue, venues, space, spaces,
    corner, corners, site, sites, way, hour, hours, minutes, moment, couple, first, head, pop,
    stop, stops, hit, pick, picks, fix, start, end, finish, cup, glass, bowl, plate, piece, locals,
    weather, summer, spring, year, neighborhood, neighbourhood, world, life, include, includes,
    focus, instead, less, long, whole, half, full, tips, tip, advice, listen, hear, rent, hire,
    holiday, vacation, getaway, break, travel, traveling, travelling, arriving, flying, adults,
    live, old, route, routes, streets, talk, chat, phone, final, emergency, cheerful, leaving, hold,
    happen, happy, glad, properly, anyway, somehow, sometime, sometimes, always,
    usually, often, everyday, whenever, whoever, mine, ours, yours, say, says, said, told,
    heard, ask, asking, answer, question, wonder, guess, suppose, seem, seems, means, meaning, bet,
    ready, done, finished, left, leave, arrive, arrived, landed, moved,
    oh, wow, damn, pm, oclock, etc, via, per, cant, cannot, couldnt, wont, wouldnt, itll
""")

WORDS_BY_EMOJI = {
    emoji: word
    for word, emojis in {
        "coffee": "☕",
        "tea": "🍵🫖",
        "boba": "🧋",
        "pastry": "🥐",
        "cake": "🍰🧁🎂",
        "gelato": "🍦🍨",
        "restaurant": "🍽🍴",
        "pizza": "🍕",
        "burger": "🍔",
        "noodles": "🍜",
        "sushi": "🍣",
        "pasta": "🍝",
        "tacos": "🌮",
        "salad": "🥗",
        "sandwich": "🥪",
        "dumplings": "🥟",
        "curry": "🍛",
        "steak": "🥩",
        "beer": "🍺🍻",
        "wine": "🍷🥂",
        "cocktails": "🍸🍹",
        "viewpoint": "🌅🌆",
        "sunrise": "🌄",
        "sunset": "🌇",
        "study": "📚📖💻",
        "photo": "📷📸🤳",
        "nature": "🌳🌲🌿🏞",
        "hiking": "🥾⛰",
        "beach": "🏖",
        "swimming": "🏊",
        "flowers": "🌸🌷🌹",
        "art": "🎨🖼",
        "museum": "🏛",
        "music": "🎵🎶🎸",
        "karaoke": "🎤",
        "dancing": "💃🕺🪩",
        "cinema": "🎬🍿",
        "shopping": "🛍",
        "dog": "🐕🐶",
        "rain": "🌧☔",
        "hidden": "💎🤫",
    }.items()
    for emoji in emojis
}

# Cities have these names, but a request means the word even after "in".
GENERIC_LOCATION_WORDS = split_phrases("""
    spring, march, time, central, university, airport, uptown, midtown, metro, marina, bay, union,
    holiday, date, paradise, mine, bar, bank, terrace, temple, fountain, wedding, hub, normal, man,
    old town, city center, city centre, west end, east end, chinatown, lakeside, college, sale,
    january, february, april, may, june, july, august, september, october, november, december,
    christmas, easter, english
""")

# Names that GeoNames lacks, or lists for several cities, as "name, country code".
CITIES_BY_ALIAS = {
    "la": ("los angeles", "US"),
    "sf": ("san francisco", "US"),
    "san fran": ("san francisco", "US"),
    "ny": ("new york city", "US"),
    "nyc": ("new york city", "US"),
    "new york": ("new york city", "US"),
    "dc": ("washington", "US"),
    "philly": ("philadelphia", "US"),
    "nola": ("new orleans", "US"),
    "rio": ("rio de janeiro", "BR"),
    "cdmx": ("mexico city", "MX"),
    "hcmc": ("ho chi minh city", "VN"),
    "hk": ("hong kong", "HK"),
    "kl": ("kuala lumpur", "MY"),
    "bcn": ("barcelona", "ES"),
    "cologne": ("koln", "DE"),
    "wien": ("vienna", "AT"),
    "venezia": ("venice", "IT"),
    "luzern": ("luzern", "CH"),
    "lucerne": ("luzern", "CH"),
}

COUNTRY_CODES_BY_ALIAS = {
    **dict.fromkeys(split_phrases("uk, england, scotland, wales, britain"), "GB"),
    **dict.fromkeys(split_phrases("usa, america"), "US"),
    **dict.fromkeys(split_phrases("ontario, british columbia, bc"), "CA"),
    **dict.fromkeys(split_phrases("holland, netherlands"), "NL"),
    "korea": "KR",
    "uae": "AE",
    "nz": "NZ",
    "czech republic": "CZ",
}

# Misspellings are corrected to these, and to the words of the other lists.
KEY_WORDS = split_phrases("""
    plan, planning, itinerary, schedule, weekend, weekends, getaway, friend, friends, follow,
    following, followed, saved, bookmarked, bookmarks, wishlist, recent, recently, latest, newest,
    yesterday, walking, distance, avoid, skip, exclude, nothing, dont, cant, havent, isnt, arent,
    didnt, doesnt, wont, daytrip, weeklong, overnight, visited, private, faves, favs, mutuals,
    besties
""")
