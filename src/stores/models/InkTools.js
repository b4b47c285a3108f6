import {getEnv, types} from 'mobx-state-tree';
import {addRecentColor, DRAWING_TOOLS, Tool} from '../../utils/ink/tools';

/** The selected tool. Each tool's preset and recent colours are settings. */
export default types
  .model('InkTools', {
    // The eraser leaves this as it is, so that the user can return to it.
    drawingTool: types.optional(types.enumeration(DRAWING_TOOLS), Tool.PEN),
    isEraserSelected: false,
  })
  .views(self => ({
    get selectedTool() {
      return self.isEraserSelected ? Tool.ERASER : self.drawingTool;
    },
    get preset() {
      return getEnv(self).root.settings.toolPresets[self.drawingTool];
    },
    get recentColors() {
      return getEnv(self).root.settings.recentColors[self.drawingTool];
    },
  }))
  .actions(self => {
    function updatePreset(fields) {
      const {settings} = getEnv(self).root;
      const {drawingTool} = self;
      const preset = {...self.preset, ...fields};
      const colors = addRecentColor(
        self.recentColors,
        preset.color,
        self.preset.color,
      );
      self.isEraserSelected = false;
      settings.update({
        toolPresets: {...settings.toolPresets, [drawingTool]: preset},
        recentColors: {...settings.recentColors, [drawingTool]: colors},
      });
    }

    return {
      selectTool(tool) {
        self.isEraserSelected = tool === Tool.ERASER;
        if (!self.isEraserSelected) {
          self.drawingTool = tool;
        }
      },

      toggleEraser() {
        self.isEraserSelected = !self.isEraserSelected;
      },

      selectColor(color) {
        updatePreset({color});
      },

      selectWidth(width) {
        updatePreset({width});
      },
    };
  });
