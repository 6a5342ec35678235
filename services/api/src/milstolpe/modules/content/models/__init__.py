from milstolpe.modules.content.models.activities import Exercise, Film, PriorityRound
from milstolpe.modules.content.models.base import ContentItem, ContentVersion
from milstolpe.modules.content.models.chapters import Chapter, ChapterBlock
from milstolpe.modules.content.models.questions import Question, QuestionReport
from milstolpe.modules.content.models.signs import RoadSign
from milstolpe.modules.content.models.steps import ChecklistStep, DrivingStep

__all__ = [
    "Chapter",
    "ChapterBlock",
    "ChecklistStep",
    "ContentItem",
    "ContentVersion",
    "DrivingStep",
    "Exercise",
    "Film",
    "PriorityRound",
    "Question",
    "QuestionReport",
    "RoadSign",
]
