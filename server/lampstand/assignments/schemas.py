from lampstand.schemas import ResponseModel


class AssignmentCollections(ResponseModel):
    pass
