Feature: Visualize

  Scenario: 8. Visualize with a photo
    Given Visualize with a photo
    When I request a render, then refine "oak flooring"
    Then two versions exist
    And the slider compares before and after
    And "Illustrative, non-contractual" is visible
