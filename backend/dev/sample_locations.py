"""Invented locations along the sample roads. Every phone number is in the fictional 555-01xx."""

import random
import uuid
from itertools import cycle
from typing import Any

from dev.sample_roads import SampleRoad, list_interstate_stretches
from haulpost.models.locations import Amenity, LocationType, TruckMake

LOCATION_COUNT = 6400
FIRST_WORDS = [
    "Prairie", "Delta", "Bluestem", "Copper", "Cedar", "Lantern", "Juniper", "Granite", "Heron",
    "Sagebrush", "Ironwood", "Meadowlark", "Red Oak", "Tallgrass", "Big Sky", "Stone Creek",
    "Cottonwood", "High Plains", "Silver Fox", "Wagon Wheel", "Blue Ridge", "Sandhill", "Elk Run",
    "Twin Forks", "Larkspur", "Hickory", "Windmill", "Old Ferry", "Bramble", "Sundown", "Kestrel",
]  # fmt: skip
BRANDS = ["Roadhaven", "Mile Marker", "Diesel Dan's", "Northstar"]
# Each type's share of the locations, and the endings of its names.
TYPES = {
    LocationType.TRUCK_STOP: (28, ["Truck Stop", "Travel Plaza", "Travel Center"]),
    LocationType.FUEL: (8, ["Fuel Center", "Diesel"]),
    LocationType.REST_AREA: (16, ["Rest Area", "Welcome Center"]),
    LocationType.PARKING: (6, ["Truck Parking", "Secure Lot"]),
    LocationType.SCALE: (7, ["Certified Scale"]),
    LocationType.WEIGH_STATION: (7, ["Weigh Station"]),
    LocationType.TRUCK_WASH: (6, ["Truck Wash"]),
    LocationType.MAINTENANCE: (13, ["Truck Repair", "Diesel Service", "Truck Center"]),
    LocationType.ROADSIDE: (7, ["Heavy Towing", "Road Service", "Mobile Tire"]),
    LocationType.LEGAL: (2, ["CDL Defense", "Transport Law", "Legal Group"]),
}
# The amenities that a type always has, and those that it may have.
AMENITIES = {
    LocationType.TRUCK_STOP: (
        [Amenity.DIESEL, Amenity.RESTROOMS, Amenity.FOOD],
        [Amenity.DEF, Amenity.SHOWERS, Amenity.LAUNDRY, Amenity.WIFI, Amenity.SCALE, Amenity.ATM],
    ),
    LocationType.FUEL: ([Amenity.DIESEL], [Amenity.DEF, Amenity.RESTROOMS]),
    LocationType.REST_AREA: ([Amenity.RESTROOMS], [Amenity.WIFI]),
    LocationType.MAINTENANCE: ([Amenity.REPAIR], [Amenity.TIRES, Amenity.APU_SERVICE]),
    LocationType.ROADSIDE: ([], [Amenity.TOWING, Amenity.TIRES]),
}
HOURS = {
    LocationType.FUEL: ["24/7", "05:00-23:00"],
    LocationType.SCALE: ["24/7", None],
    LocationType.WEIGH_STATION: [None],
    LocationType.TRUCK_WASH: ["24/7", "07:00-21:00", None],
    LocationType.MAINTENANCE: ["Mo-Fr 07:00-19:00; Sa 08:00-15:00", "06:00-22:00", "24/7"],
    LocationType.LEGAL: ["Mo-Fr 08:00-17:00"],
}
PARKING_SPACES = {
    LocationType.TRUCK_STOP: (40, 260),
    LocationType.REST_AREA: (10, 60),
    LocationType.PARKING: (15, 120),
}
TYPES_WITHOUT_PHONE = {LocationType.REST_AREA, LocationType.WEIGH_STATION, LocationType.SCALE}


def generate_sample_locations() -> list[dict[str, Any]]:
    """The same locations every time, evenly spread over the roads."""
    generator = random.Random(5)
    spots = [
        (road, index)
        for road in list_interstate_stretches()
        for index in range(len(road.positions) - 1)
    ]
    type_order = [item for item, (share, _) in TYPES.items() for _ in range(share)]
    generator.shuffle(type_order)
    locations = []
    for number, location_type in zip(range(LOCATION_COUNT), cycle(type_order), strict=False):
        road, index = spots[number * len(spots) // LOCATION_COUNT]
        locations.append(_build_location(generator, location_type, road, index, number))
    return locations


def _build_location(
    generator: random.Random, location_type: LocationType, road: SampleRoad, index: int, number: int
) -> dict[str, Any]:
    is_chain = location_type == LocationType.TRUCK_STOP and generator.random() < 0.5
    brand = generator.choice(BRANDS) if is_chain else None
    name = f"{brand or generator.choice(FIRST_WORDS)} {generator.choice(TYPES[location_type][1])}"
    town = road.start_town if index < len(road.positions) / 2 else road.end_town
    certain_amenities, possible_amenities = AMENITIES.get(location_type, ([], []))
    amenities = certain_amenities + [
        item for item in possible_amenities if generator.random() < 0.6
    ]
    make_count = generator.randint(1, 3) if location_type == LocationType.MAINTENANCE else 0
    space_range = PARKING_SPACES.get(location_type)
    phone = f"+1 {generator.choice([217, 307, 406, 573, 806])}-555-01{number % 100:02d}"
    return {
        "id": uuid.UUID(int=generator.getrandbits(128), version=4),
        "name": name,
        "type": str(location_type),
        "brand": brand,
        "lat": round(road.positions[index].lat + generator.uniform(-0.006, 0.006), 6),
        "lng": round(road.positions[index].lng + generator.uniform(-0.006, 0.006), 6),
        "address": f"{road.name} exit {number * 3 % 290 + 1}, {town}",
        "phone": None if location_type in TYPES_WITHOUT_PHONE else phone,
        "email": f"intake{number}@example.com" if location_type == LocationType.LEGAL else None,
        "hours": generator.choice(HOURS.get(location_type, ["24/7"])),
        "parking_spaces": generator.randint(*space_range) if space_range else None,
        "amenities": list(map(str, amenities)),
        "truck_makes": list(map(str, generator.sample(list(TruckMake), make_count))),
        "is_sample": True,
    }
