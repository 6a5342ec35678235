"""The production entry point, which `milstolpe serve` starts in each worker."""

from fastapi import FastAPI

from milstolpe.app import create_app
from milstolpe.core.commands import load_settings
from milstolpe.core.engines import create_engines
from milstolpe.core.events import PostgresEventBus
from milstolpe.core.garbage_collection import configure_garbage_collector
from milstolpe.core.settings import ProductionSettings
from milstolpe.core.smtp import SmtpMailer


def create_production_app() -> FastAPI:
    configure_garbage_collector()
    settings = load_settings(ProductionSettings)
    engines = create_engines(settings)
    return create_app(settings, engines, PostgresEventBus(engines.url), SmtpMailer(settings))
