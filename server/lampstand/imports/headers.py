"""The recognized column headers: English, German, Spanish, French, and those of other apps."""

from lampstand.imports.schemas import ColumnField, ImportField, ImportKind
from lampstand.imports.text import index_spellings
from lampstand.people.models import Eligibility

SHARED_HEADERS: dict[ColumnField, str] = {
    ImportField.FIRST_NAME: "first-name first given-name forename Vorname prénom nombres nombre-de-pila",
    ImportField.LAST_NAME: "last-name last surname family-name Nachname Familienname apellido apellidos "
    "nom-de-famille",
    ImportField.FULL_NAME: "full-name name display-name publisher-name vollständiger-Name nombre "
    "nombre-completo nombre-y-apellidos nom nom-complet nom-et-prénom",
    ImportField.PIONEER: "pioneer pioneer-status regular-pioneer Pionier Pionierstatus allgemeiner-Pionier "
    "precursor precursorado precursor-regular pionnier pionnier-permanent category Dienstart "
    "categoría catégorie",
    ImportField.IS_AUXILIARY: "AP auxiliary auxiliary-pioneer aux-pioneer Hilfspionier HiPi "
    "precursor-auxiliar pionnier-auxiliaire",
}

PEOPLE_HEADERS: dict[ColumnField, str] = {
    ImportField.GENDER: "gender sex M/F Geschlecht sexo género sexe genre",
    ImportField.PHONE: "phone phone-number phone-mobile mobile mobile-phone cell cell-phone telephone tel "
    "phone-home home-phone Telefon Telefonnummer Handy Mobil teléfono móvil celular portable",
    ImportField.EMAIL: "email email-address mail E-Mail-Adresse correo correo-electrónico courriel",
    ImportField.HOUSEHOLD: "household family family-id address-id Haushalt Familie familia famille foyer",
    ImportField.GROUP: "group group-name service-group field-service-group Gruppe Predigtdienstgruppe "
    "grupo groupe",
    ImportField.GROUP_OVERSEER: "group-overseer overseer Gruppenaufseher superintendente-de-grupo "
    "responsable-de-groupe",
    ImportField.GROUP_OFFICE: "group-responsibility group-role",
    ImportField.PRIVILEGE: "privilege privileges status appointment appt Vorrecht Dienstamt privilegio "
    "nombramiento statut fonction",
    ImportField.IS_ELDER: "elder Ältester anciano ancien",
    ImportField.IS_SERVANT: "ministerial-servant servant MS Dienstamtgehilfe siervo-ministerial "
    "assistant-ministériel",
    ImportField.HAS_LEFT: "moved removed verzogen mudado déménagé",
}

NW_SCHEDULER_ELIGIBILITY_HEADERS = {
    Eligibility.MIDWEEK_CHAIRMAN: "Chairman",
    Eligibility.COUNSELOR: "AuxiliaryCounselor",
    Eligibility.PRAYER: "Prayers",
    Eligibility.TREASURES_TALK: "TreasuresTalk",
    Eligibility.SPIRITUAL_GEMS: "TreasuresGems",
    Eligibility.BIBLE_READING: "TreasuresBR",
    Eligibility.STARTING_CONVERSATION: "ApplyIC",
    Eligibility.FOLLOWING_UP: "ApplyRV",
    Eligibility.MAKING_DISCIPLES: "ApplyBS",
    Eligibility.EXPLAINING_BELIEFS: "ApplyExplaining",
    Eligibility.STUDENT_TALK: "ApplyStudentTalk",
    Eligibility.ASSISTANT: "ApplyAssistant",
    Eligibility.LIVING_PART: "LivingParts",
    Eligibility.BIBLE_STUDY_CONDUCTOR: "CBS",
    Eligibility.BIBLE_STUDY_READER: "CBSReader",
    Eligibility.WEEKEND_CHAIRMAN: "WeekendChairman",
    Eligibility.PUBLIC_TALK: "PublicTalksLocal",
    Eligibility.OUTGOING_TALK: "PublicTalksAway",
    Eligibility.WATCHTOWER_READER: "WatchtowerReader",
    Eligibility.FIELD_SERVICE_CONDUCTOR: "ConductFSGroups",
}

ELIGIBILITY_HEADERS: dict[ColumnField, str] = {
    value: f"{value} UseFor{NW_SCHEDULER_ELIGIBILITY_HEADERS.get(value, value)}" for value in Eligibility
}

REPORT_HEADERS: dict[ColumnField, str] = {
    ImportField.MONTH: "month date period report-month Monat Datum mes fecha mois",
    ImportField.PARTICIPATED: "participated shared shared-in-ministry shared-in-the-ministry teilgenommen "
    "beteiligt participó participación a-participé participation",
    ImportField.STUDIES: "studies Bible-studies Studien Bibelstudien Bibelkurse cursos cursos-bíblicos "
    "estudios cours cours-bibliques",
    ImportField.HOURS: "hours Stunden horas heures",
    ImportField.CREDIT_HOURS: "credit credit-hours Gutschrift Stundengutschrift crédito "
    "crédito-de-horas crédit-d’heures",
    ImportField.COMMENT: "remarks comment comments notes Bemerkung Bemerkungen comentarios notas remarques "
    "observations comentario remarque",
}

HEADERS_BY_KIND = {
    ImportKind.PEOPLE: SHARED_HEADERS | PEOPLE_HEADERS | ELIGIBILITY_HEADERS,
    ImportKind.REPORTS: SHARED_HEADERS | REPORT_HEADERS,
}

FIELDS_BY_HEADER_KEY = {kind: index_spellings(headers) for kind, headers in HEADERS_BY_KIND.items()}
