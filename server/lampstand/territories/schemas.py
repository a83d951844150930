from lampstand.schemas import ResponseModel


class TerritoryCollections(ResponseModel):
    pass
