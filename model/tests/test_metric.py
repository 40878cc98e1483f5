import numpy as np

from trainer.scoring.metric import ink, inside, surviving


def test_ink_is_judged_against_the_paper_around_it() -> None:
    photo = np.full((200, 200, 3), 240, np.uint8)
    photo[:, 100:] = 120
    photo[50, 20:40] = 180
    photo[50, 150:170] = 110
    assert np.argwhere(ink(photo)).tolist() == [[50, x] for x in range(20, 40)]


def test_only_ink_inside_the_boxes_counts() -> None:
    before = np.ones((10, 20), bool)
    after = before.copy()
    after[:, :5] = False
    assert surviving(before, after, inside([[0, 0, 50, 20]], before.shape)) == 0.5
    assert surviving(before, after, inside([[50, 0, 100, 100]], before.shape)) == 1
