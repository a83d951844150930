from lampstand.schemas import ResponseModel


class AbsenceCollections(ResponseModel):
    pass
