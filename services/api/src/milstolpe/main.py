"""The production entry point, which `milstolpe serve` starts in each worker."""

import gc

from fastapi import FastAPI

from milstolpe.app import create_app
from milstolpe.core.commands import load_settings
from milstolpe.core.database import create_database_engine
from milstolpe.core.events import PostgresEventBus
from milstolpe.core.settings import ProductionSettings
from milstolpe.core.smtp import SmtpMailer

# Net allocations between collections. The default of 700 is less than one list response takes.
GC_ALLOCATION_THRESHOLD = 50_000


def configure_garbage_collector() -> None:
    """Collect less often, and never scan the objects of the imported modules."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def create_production_app() -> FastAPI:
    configure_garbage_collector()
    settings = load_settings(ProductionSettings)
    engine = create_database_engine(settings)
    return create_app(settings, engine, PostgresEventBus(engine.url), SmtpMailer(settings))
