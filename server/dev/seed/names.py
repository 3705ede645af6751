"""Invented companies."""

BROKERS = (
    ("Summit ISO", "priya@summitiso.example"),
    ("Keystone Funding Group", "lena@keystonefg.example"),
    ("Atlas Brokers", "tom@atlasbrokers.example"),
    ("Northgate Partners", "andre@northgatepartners.example"),
    ("Bluewater Business Finance", "carla@bluewaterbf.example"),
    ("Redwood Merchant Services", "sam@redwoodms.example"),
    ("Liberty Bell Advisors", "joyce@libertybell.example"),
    ("Ironbridge Commercial", "malik@ironbridge.example"),
)

RECENT_MERCHANTS = (
    "Marlowe Street Bakery",
    "Ridgeway Auto Repair",
    "Blue Heron Landscaping",
    "Castellano Freight LLC",
    "Juniper Dental Care",
    "Eastside Fitness Co.",
    "Delmar Tile & Stone",
    "José's Taquería",
    "Tony's Pizza",
    "Harbor HVAC",
    "Blue Ridge Trucking",
    "Casa Verde Cantina",
)

MERCHANT_PREFIXES = (
    "Alder Creek", "Bayview", "Beacon Hill", "Brightway", "Copperfield", "Crosstown",
    "Driftwood", "Elm Street", "Fairmount", "Five Points", "Foxglove", "Granite Peak",
    "Halcyon", "Highland", "Kingsley", "Lakeside", "Lone Pine", "Magnolia", "Meridian",
    "Millbrook", "Oak & Ember", "Old Town", "Pinecrest", "Prairie Wind", "Riverbend",
    "Saltmarsh", "Silver Fork", "Stonegate", "Sunrise", "Tidewater", "Union Square",
    "Westbrook", "Whitman", "Willow Park",
)  # fmt: skip

MERCHANT_TRADES = (
    "Auto Body", "Barbershop", "Builders", "Catering", "Childcare", "Coffee Roasters",
    "Day Spa", "Diner", "Dry Cleaners", "Electric", "Florist", "Grill", "Hardware",
    "Home Health", "Liquors", "Logistics", "Marine Supply", "Market", "Movers", "Pet Clinic",
    "Pharmacy", "Plumbing", "Print Shop", "Roofing", "Towing",
)  # fmt: skip
