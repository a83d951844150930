from lampstand.schemas import ResponseModel


class ReportCollections(ResponseModel):
    pass
