import pytest

from milstolpe.modules.content.course.option_order import get_option_order


@pytest.mark.parametrize(
    "options",
    [
        ["Märke C", "Märke A", "Märke B"],
        ["12 000 kg", "750 kg", "3 500 kg"],
        ["1,0 promille", "0,15 promille", "0,2 promille"],
    ],
)
def test_options_that_differ_in_a_number_or_label_ascend(options):
    assert get_option_order("any-key", options) == [1, 2, 0]


def test_the_order_of_other_options_depends_on_the_key():
    options = ["Jag väjer", "Jag kör först", "Jag signalerar"]

    first_indexes = {get_option_order(f"key-{number}", options)[0] for number in range(20)}

    assert first_indexes == {0, 1, 2}
