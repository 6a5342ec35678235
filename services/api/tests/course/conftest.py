import pytest

from dev.api.settings import CONTENT_DIRECTORY
from milstolpe.modules.content.course.loader import load_course


@pytest.fixture(scope="session")
def course():
    """The shipped course. Loading refuses a missing translation, source or media file."""
    return load_course(CONTENT_DIRECTORY)


@pytest.fixture(scope="session")
def questions(course):
    return [
        question for directory in course.chapter_directories for question in directory.questions
    ]
