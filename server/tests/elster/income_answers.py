"""Complete filing details for 2024."""

DOUBLE_HOUSEHOLD = {
    "hasMainHousehold": True,
    "monthCount": 7,
    "lodgingCents": 7_700_10,
    "furnitureCents": 499_50,
    "distanceKm": 280,
    "tripCount": 20,
    "travelDayCount": 16,
    "fullDayCount": 40,
    "reason": "Neue Stelle",
    "workCity": "20095 Hamburg",
    "startDate": "2024-03-01",
    "endDate": "2024-09-30",
    "mainCity": "10115 Berlin",
    "mainStartDate": "2015-05-01",
}
WORK_ABROAD = {
    "activity": "Montage",
    "firstDate": "2024-02-01",
    "lastDate": "2024-05-31",
    "stayDayCount": 110,
    "arrangement": "affiliate",
    "host": {"name": "Nordlicht Suisse AG", "street": "Seeweg 2", "postcode": "8001", "city": "Zürich"},
    "employer": {"street": "Hafenstraße 1", "postcode": "20359", "city": "Hamburg", "country": "Deutschland"},
    "hasResidence": True,
    "residence": {"street": "Bergweg 5", "postcode": "8400", "city": "Winterthur"},
    "isCenterOfLife": False,
}
SHORT_TERM_LET = {
    "areaSquareMeters": 45,
    "rentedDayCount": 200,
    "vacantDayCount": 100,
    "ownUseDayCount": 0,
    "isOwnUseReserved": False,
}
