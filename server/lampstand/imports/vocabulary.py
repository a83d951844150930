"""The cell values that are recognized, in English, German, Spanish and French."""

from lampstand.imports.text import index_spellings
from lampstand.people.models import Gender, Privilege
from lampstand.reports.models import ReportCategory

# What people and databases write in a cell that has no value.
PLACEHOLDERS = {"-", "--", "–", "—", "?", "n/a", "N/A", "NA", "#N/A", "#NV", "NULL", "null", "NaN", '=""'}

YES = "true yes y x 1 ✓ ✔ ☑ ja j wahr sí verdadero oui vrai"
NO = "false no n 0 none ☐ nein falsch keine falso ninguno non faux aucun"
BOOLEANS = index_spellings({True: YES, False: NO})

GENDERS = index_spellings(
    {
        Gender.MALE: "m h male man brother männlich Mann Bruder hombre varón masculino hermano homme "
        "masculin frère",
        Gender.FEMALE: "f w female woman sister weiblich Frau Schwester mujer femenino hermana femme "
        "féminin sœur",
    }
)

PIONEER_SPELLINGS = {
    ReportCategory.AUXILIARY: "AP PA auxiliary auxiliary-pioneer continuous-auxiliary "
    "continuous-auxiliary-pioneer Hilfspionier HiPi auxiliar precursor-auxiliar precursora-auxiliar "
    "auxiliaire pionnier-auxiliaire pionnière-auxiliaire",
    ReportCategory.REGULAR: "RP PR PP regular pioneer regular-pioneer allgemein allgemeiner-Pionier Pionier "
    "precursor precursora precursor-regular precursora-regular permanent pionnier pionnière "
    "pionnier-permanent pionnière-permanente",
    ReportCategory.SPECIAL: "SP special special-pioneer missionary field-missionary Sonderpionier Missionar "
    "especial precursor-especial precursora-especial misionero misionera pionnier-spécial missionnaire "
    "special-pioneer-or-missionary Sonderpionier-oder-Missionar precursor-especial-o-misionero "
    "pionnier-spécial-ou-missionnaire",
}
PIONEER_CATEGORIES = index_spellings(PIONEER_SPELLINGS) | index_spellings(
    {
        ReportCategory.REGULAR: YES,
        ReportCategory.PUBLISHER: f"{NO} publisher Verkündiger publicador proclamateur",
    }
)

NOT_A_PUBLISHER = "not_a_publisher"

# A privilege or status column holds a `Privilege`, a `ReportCategory` or `NOT_A_PUBLISHER`.
STATUSES = index_spellings(PIONEER_SPELLINGS) | index_spellings(
    {
        str(Privilege.ELDER): "E elder Ältester anciano ancien",
        str(Privilege.MINISTERIAL_SERVANT): "MS SM servant ministerial-servant DAG Dienstamtgehilfe siervo "
        "siervo-ministerial assistant assistant-ministériel",
        str(Privilege.UNBAPTIZED_PUBLISHER): "UBP unbaptized unbaptized-publisher unbaptised-publisher "
        "ungetauft ungetaufter-Verkündiger no-bautizado publicador-no-bautizado non-baptisé "
        "proclamateur-non-baptisé",
        str(ReportCategory.PUBLISHER): "PUB publisher baptized baptized-publisher baptised-publisher active "
        "inactive irregular none Verkündiger Verkündigerin getauft aktiv untätig publicador publicadora "
        "bautizado activo inactivo proclamateur proclamatrice baptisé actif inactif",
        NOT_A_PUBLISHER: "no student not-a-publisher Schüler estudiante élève",
    }
)

# The values are the columns of `Group`.
GROUP_OFFICES = index_spellings(
    {
        "overseer_id": "overseer group-overseer Aufseher Gruppenaufseher superintendente responsable",
        "assistant_id": "assistant group-assistant Gehilfe auxiliar adjoint",
        None: f"{NO} member",
    }
)

MONTH_NUMBERS = index_spellings(
    {
        1: "January Jan Januar Jänner enero ene janvier janv",
        2: "February Feb Februar febrero février févr fév",
        3: "March Mar März Mrz marzo mars",
        4: "April Apr abril abr avril avr",
        5: "May Mai mayo",
        6: "June Jun Juni junio juin",
        7: "July Jul Juli julio juillet juil",
        8: "August Aug agosto ago août",
        9: "September Sep Sept septiembre setiembre septembre",
        10: "October Oct Oktober Okt octubre octobre",
        11: "November Nov noviembre novembre",
        12: "December Dec Dezember Dez diciembre dic décembre",
    }
)
