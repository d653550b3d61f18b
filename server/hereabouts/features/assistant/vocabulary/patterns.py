"""Phrase patterns over a `WordSequence`, in which "," is a clause break and "_" a consumed word."""

from hereabouts.features.assistant.vocabulary import words
from hereabouts.features.assistant.vocabulary.phrases import build_alternation, compile_patterns

# Replaces a city's words, so that later steps can tell "Rome in 2 days" from "exam in 2 days".
CITY_MARK = "@"

NUMBER = rf"(?:[0-9]+(?:\.[0-9]+)?|{build_alternation(words.NUMBERS_BY_PHRASE)})"
TIME_UNIT = build_alternation(words.DAYS_BY_UNIT)
DISTANCE_UNIT = build_alternation(words.METERS_BY_UNIT)
WEEKDAY = build_alternation(words.WEEKDAYS_BY_WORD)
FRIENDS = "(?:friends?|mates|buddies|pals|besties|mutuals)"
DETERMINER = rf"(?:(?:my|a|some|the|our|of|group|old|best|few|new|{NUMBER}) ){{0,4}}"
ADDED = "(?:added|posted|dropped|shared|created|uploaded)"

# Phrases whose words would otherwise be read as a concept, a negation, a scope or a duration.
IDIOM = compile_patterns(
    "(?:no idea|no clue|not sure|no matter|why not|no plans?|not only|not just|if not)",
    "(?:dont|do not|doesnt|wouldnt) (?:know(?= [a-z])|mind|care(?! for| about)|matter)",
    "(?:cant|cannot|can not) (?:find|decide|wait|live without|get enough)",
    "(?:dont|do not|never) (?:miss|forget)",
    "(?:not|nothing|nowhere) (?:(?:too|so|very|that) )?(?:far|long|fussy|picky|bad)",
    "been (?:meaning|wanting|craving|dying|told|thinking|looking|walking|working)",
    "(?:after|before) (?:work|lunch|dinner|breakfast|(?:a|my|the|our) (?:hike|run|walk|exam))",
    "(?:after|before) (?:sunset|sunrise|studying|hiking)",
    "view(?= (?:my|all|saved)\\b)",
    "(?:lunch|dinner)(?= break\\b)",
    "(?:im|i am|were|we are) new|new (?:here|to(?! me| us))|new(?= in town)|new years?",
    "(?:plan|planning)(?= (?:to|on) (?!visit|spend|see|explore))",
    "(?:buy|need|get|want) (?:a |some )?new(?! (?:places?|spots?)\\b)|(?:a |my )?day off",
    "(?:isnt|arent) there|(?:is|are) there (?:no|not|nowhere|nothing)|nothing(?= to do)",
    "(?:dont|do not) (?:want to|wanna|feel like) (?:go(?:ing)? far|travel far|cook(?:ing)?)",
    "(?:havent|have not) had|in ages",
    "the following|to follow|(?<!i )follow(?= (?:the|a)\\b)",
    "new (?:york|orleans|delhi|zealand)|have a (?:nice|good|great) day$|call it a day",
    rf"been (?:here|there|in {CITY_MARK}) (?:for )?{NUMBER} {TIME_UNIT}",
    rf"open (?:on )?{WEEKDAY}(?: (?:and |to )?{WEEKDAY})?",
    rf"open (?:for )?{NUMBER} {TIME_UNIT}(?: a (?:day|week))?",
    rf"(?:once|twice|times|days|hours) (?:a|per) {TIME_UNIT}",
    rf"{NUMBER} {TIME_UNIT} old",
    "(?:all|every|each|per|some) day|(?:a )?night out|one day(?= i\\b)",
)
# Friends as company, not as the source of places.
COMPANY = compile_patterns(
    rf"(?<!popular )(?<!hit )(?:with|w|for|take|taking|bring|bringing|meet|meeting|impress|treat"
    rf"|visiting|showing|me and|make) {DETERMINER}{FRIENDS}"
    r"(?! (?:like|love|recommend|recommended|recommendations|favorites|favourites|picks)\b)",
    rf"{FRIENDS}(?= (?:and (?:i|me)|(?:are |is )?(?:visiting|coming|in town|birthday))\b)",
    rf"{FRIENDS}(?= (?:is|are|isnt|arent|wants?|needs?|doesnt|dont|cant|hates?|only)\b"
    r"(?! [a-z]+ing\b))",
    rf"(?<=to show ){DETERMINER}{FRIENDS}",
)

RADIUS = compile_patterns(
    rf"(?P<half>half )?(?P<number>{NUMBER}) (?P<unit>{DISTANCE_UNIT})"
    "(?: (?:walk|walking|radius|away|on foot))*"
)
WALKING_DISTANCE = compile_patterns("walking distance|walkable|(?:a )?short walk (?:away|from)")
RESULT_COUNT = compile_patterns(
    rf"(?:top|best) (?P<number>[0-9]+|three|five|ten)(?! {TIME_UNIT}\b)"
)

RECENT_PERIOD = compile_patterns(
    rf"(?:last|past|previous|{ADDED} this|new this) (?:(?P<number>{NUMBER}) )?"
    rf"(?P<unit>{TIME_UNIT})(?! in {CITY_MARK})",
)
PAST_TIME = compile_patterns(rf"{NUMBER} {TIME_UNIT} ago", "last weekend")
RECENT = compile_patterns(
    "brand new|new|newest|newly|latest|recent|recently",
    f"(?:just|freshly) {ADDED}",
    f"(?:{ADDED}|found|discovered|since) (?:today|yesterday)",
)

NEAR_USER = compile_patterns(
    "(?:near|around|close to|next to|by|from|of|closest to|nearest to) (?:me|us)(?! and)",
    "(?:near|around|close to|from) where (?:i am|im|we are)",
    "(?:my|current|my current) (?:location|position)",
    "nearby|near by|close by|nearest|closest",
)
UNVISITED = compile_patterns(
    "(?:havent|have not|hadnt|never|not|didnt|yet to) (?:(?:yet|already|ever) )?"
    "(?:been|visited|visit|tried|seen|checked in|gone)(?: yet| before)?",
    "unvisited|new to (?:me|us)|(?:somewhere|something|anywhere) new",
)
NEGATED_SCOPE = compile_patterns(
    "(?:not|havent|never|didnt|dont) (?:(?:yet|already|from|by|in|on|my) )*"
    f"(?:saved?|bookmarked|follow|{FRIENDS})"
)
FOLLOWING = compile_patterns(
    "(?:(?:people|accounts|users|those|folks) )?(?:(?:i|im|i am) )?(?:follow|following)",
    "followed|follows|followings|followees",
)
FRIEND_SCOPE = compile_patterns(FRIENDS)
BEEN = compile_patterns(
    "(?:ive|i have|weve|we have|have i|have we|id) (?:(?:already|ever) )?"
    "(?:been(?= to| before| in | at| ,| already|$| for| that| with)|visited|checked in(?:to)?)",
    "(?:i|we) (?:already )?(?:visited|went|checked in(?:to)?)|did (?:i|we) (?:go|visit)",
    "been there|my (?:visits|visited|check ins|checkins)|already visited|^visited",
)
OWN = compile_patterns(
    f"(?:i|ive|i have) {ADDED}",
    "my (?:own (?=places|spots)|private|personal|drops)(?:places|spots| pins)?",
    "my (?:places|spots)|private (?:places|pins)",
)
SAVED = compile_patterns(
    "saved|saves|bookmarks?|bookmarked|starred|pinned|wishlist|wish list|bucket list|shortlist",
    "my (?:list|map|pins|favou?rites?|faves?|favs?)|favou?rited|did i save",
)

PLAN_WORD = compile_patterns("plans?|planning|planner|itinerary|itineraries|schedule|agenda")
SIGHTSEEING_VERB = compile_patterns("see|do|cover|explore|visit|fit")
DURATION = compile_patterns(
    rf"(?:(?P<preposition>in|within|for|after) )?(?P<half>half )?"
    rf"(?:{NUMBER} (?:(?:to|or) )?(?=[0-9]|two|three|four|five))??"
    rf"(?P<number>{NUMBER}) (?:(?:full|whole|entire|free|more|perfect|fun|nice|great|good"
    rf"|relaxed|relaxing|lazy|chill|packed|short|busy|spare|extra) )?(?P<unit>{TIME_UNIT})"
    "(?P<extra_half> and a half)?"
)
DAY_TRIP = compile_patterns(
    "day (?:trips?|out|tour|plan|itinerary)|daytrip|(?:half|full|whole) day|spend the day",
    f"day(?= in {CITY_MARK})(?<!rainy day)(?<!sunny day)|(?<={CITY_MARK} )for the day",
)
DAY_AT_PLACE = compile_patterns("day (?:out |trip )?(?:at|on|by|in|to) (?:the|an?)")
# A period without a number. It is a duration only in a request that asks for a plan.
BARE_PERIOD = compile_patterns("(?P<unit>long weekend|weekend|fortnight|weeklong|week|month)")
TRIP_BEFORE_PERIOD = compile_patterns(f"(?:a|one|spend the|spending the|{CITY_MARK}(?: for the)?)$")
TRIP_AFTER_PERIOD = compile_patterns(
    f"^(?:trip|getaway|break|away|escape|tour|long|of|(?:in |at |around )?{CITY_MARK})"
)
POINT_IN_TIME = compile_patterns("(?:this|next|on the|at the|on a|every)$")
WEEKDAY_RANGE = compile_patterns(
    f"(?P<first>{WEEKDAY}) (?:(?:morning|night|evening) )?(?:(?:to|till|til|until|through|thru) )?"
    f"(?P<last>{WEEKDAY})(?! (?:, |and )?{WEEKDAY}\\b)"
)
NAMED_DAY = compile_patterns(
    rf"(?<!the ){WEEKDAY}(?! (?:set|rise|go|going|come)\b)", "today|tomorrow"
)

NEGATION = compile_patterns(
    "(?:dont|do not|doesnt|didnt|not) (?:really )?(?:want|need|like|show|give|include|looking)"
    "(?: me)?",
    "(?:cant|cannot|dont|doesnt|wont) (?:eat|drink|have any|do|handle|take|involve|serve|face)",
    "(?:cant|cannot|wont)(?= _| spend| afford)|escape(?= the| from)",
    "allergic to|(?:scared|afraid) of|doesnt",
    "(?:anything|everything|anywhere|all|whatever) but",
    "(?:sick|tired|bored|instead) of|(?:other|rather) than|(?:apart|aside|away) from",
    "(?:leave|leaving|cut|filter) out|fed up with|done with|no more|cant stand|had enough",
    "no|not|non|dont|never|without|except|excluding|exclude|skip|skipping|avoid|avoiding|minus",
    "hate|dislike|neither|nor|besides|forget|ignore|hide|remove|zero|isnt|arent|nothing(?! but)",
)
NEGATION_AFTER_TERM = compile_patterns(
    "^(?:(?:spots|places) )?(?:(?:is|are) )?(?:excluded|not needed|(?:not|isnt|arent) my thing)"
)
AFFIRMATION = compile_patterns(
    "but|just|only|want|need|prefer|rather|instead|give me|show me|find me|more|lots|plenty",
    "love|focus|maybe|yes|where|so|include|including|looking for|id like",
)
ONLY_BEFORE_TERM = compile_patterns("(?:only|just|nothing but|purely|exclusively)$")
LIST_PREPOSITION = compile_patterns("(?:from|on|in|of)(?: the)?$")
# After a comma, "no cafes, bars or parks" continues the negated list; "no cafes, parks" does not.
LIST_CONTINUATION = compile_patterns(r"^(?:, (?:[a-z]+ ){1,2}?)+(?:, )?(?:or|nor)")

CITY_PREPOSITION = compile_patterns(
    "(?<!interested )(?:in|visiting|visit|explore|exploring)"
    "(?: (?:central|downtown|the city of))?$",
    "(?:trip|going|heading|headed|travel|traveling|travelling|flying|getaway|guide|break|off"
    "|visit|weekend|days?) to$",
    "(?:itinerary|plan|guide|trip|days?|weekend) for$",
)
WEAK_CITY_PREPOSITION = compile_patterns("(?:around|near|at|of|across|outside|to|for|from)$")
PROXIMITY_PREPOSITION = compile_patterns("(?:near|around|close to|next to|by)(?: the)?$")
TRAVEL_TO_CITY = compile_patterns(f"(?:in|to|for) {CITY_MARK}(?: {CITY_MARK})*$")
# Nouns that show the word before them to name something in a city: "George Street".
NAMED_FEATURE = compile_patterns("^(?:street(?! food| art)|road|square|park|station|style)")
# Nouns that show the word before them to be an adjective: "in nice weather".
MODIFIED_NOUNS = compile_patterns(
    "^(?:weather|style|areas?|neighbou?rhoods?|surroundings|parts?|places?|spots?|rooms?|locations?"
    "|settings?|buildings?|streets?|light|hour|spaces?)"
)
