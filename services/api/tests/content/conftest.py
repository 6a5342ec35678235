import pytest
from sqlalchemy import select

from milstolpe.modules.content.editing import QuestionFields, change_question
from milstolpe.modules.content.models import Question


@pytest.fixture
def get_row(database):
    async def get_row(model, **columns):
        async with database.begin_transaction() as db_session:
            return (await db_session.scalars(select(model).filter_by(**columns))).one()

    return get_row


@pytest.fixture
def update_item(database):
    async def update_item(model, key, **columns):
        async with database.begin_transaction() as db_session:
            item = await db_session.scalar(select(model).filter_by(key=key))
            for name, value in columns.items():
                setattr(item, name, value)

    return update_item


@pytest.fixture
def edit_question(database):
    """Call `change_question` on the row with `question_id`."""

    async def edit_question(question_id, **changes):
        async with database.begin_transaction() as db_session:
            question = await db_session.get(Question, question_id)
            fields = QuestionFields(
                **QuestionFields.model_validate(question).model_dump() | changes
            )
            return change_question(db_session, question=question, fields=fields)

    return edit_question
