from lampstand.sync.sources import PartitionSource

SOURCES: list[PartitionSource] = []
