import gc

# Net allocations between collections. The default of 700 is less than one list response takes.
GC_ALLOCATION_THRESHOLD = 50_000


def configure_garbage_collector() -> None:
    """Collect less often, and never scan the objects of the imported modules."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
