from lampstand.schemas import ResponseModel


class NoticeCollections(ResponseModel):
    pass
