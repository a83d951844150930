def build_person_input(**values):
    return {
        "firstName": "Łukasz",
        "lastName": "Żółć",
        "gender": "male",
        "privileges": [],
        "eligibility": ["bible_reading"],
        "groupId": None,
        "householdId": None,
        "publisherSince": "2026-09",
        "phone": "",
        "email": "",
    } | values
